import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import type {RecapExport} from '../useRecapExport';

export function ExportControls({
  recapExport,
  isReady,
}: {
  recapExport: RecapExport;
  isReady: boolean;
}): ReactElement {
  const {t} = useTranslation(['recap', 'common']);
  const {state, startExport, cancelExport, shareRecap} = recapExport;

  if (state.status === 'encoding') {
    const label = t('export.encoding', {
      percent: Math.round(state.ratio * 100),
    });
    return (
      <View className="flex-row items-center rounded-control bg-card pl-4">
        <View className="flex-1 gap-1 py-2">
          <Text variant="captionStrong">{label}</Text>
          <ProgressBar ratio={state.ratio} accessibilityLabel={label} />
        </View>
        <Button
          variant="plain"
          label={t('common:actions.cancel')}
          onPress={cancelExport}
        />
      </View>
    );
  }
  return (
    <>
      <Button
        label={t('share')}
        icon={Share}
        isDisabled={!isReady}
        isLoading={state.status === 'sharing'}
        onPress={startExport}
      />
      {state.status === 'imageOffered' && (
        <Dialog title={t('export.imageTitle')} onClose={cancelExport}>
          <Text tone="muted">{t('export.imageBody')}</Text>
          <Button
            label={t('export.imageAction')}
            icon={ImageIcon}
            onPress={() => shareRecap(state.recap)}
          />
        </Dialog>
      )}
    </>
  );
}
