import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/IconBadge';
import {Text} from '../../../components/Text';
import {useAppDispatch} from '../../../hooks/useAppStore';
import type {SnapFailure} from '../../../lib/drawing/routeDraft';
import {
  retryFailedSegments,
  straightenFailedSegments,
} from '../../../store/routeDraft/routeDraftThunks';

export function SnapFailureNotice({
  failure,
}: {
  failure: SnapFailure;
}): ReactElement {
  const {t} = useTranslation(['drawing', 'common']);
  const dispatch = useAppDispatch();
  return (
    <>
      <View role="alert" className="flex-row items-center gap-3">
        <IconBadge
          icon={failure === 'offline' ? WifiOff : RouteOff}
          tone="warning"
        />
        <View className="flex-1">
          <Text variant="label">{t(`failures.${failure}.title`)}</Text>
          <Text variant="caption" tone="muted">
            {t(`failures.${failure}.body`)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="secondary"
          label={t('actions.straightLine')}
          onPress={() => dispatch(straightenFailedSegments())}
        />
        <Button
          className="grow"
          label={t('common:actions.retry')}
          onPress={() => dispatch(retryFailedSegments())}
        />
      </View>
    </>
  );
}
