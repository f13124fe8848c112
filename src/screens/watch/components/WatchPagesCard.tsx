import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PremiumChip} from '../../../components/states/LockedCard';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/useAppStore';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {
  MAX_WATCH_PAGE_COUNT,
  STANDARD_WATCH_PAGE,
  type WatchPage,
} from '../../../models/watchSettings';
import {selectFeatureAccess} from '../../../store/entitlement/entitlementSelectors';
import {useWatchSettings} from '../useWatchSettings';
import {WatchPreview} from './WatchPreview';

const THUMBNAIL_WIDTH = 120;
const NEW_PAGE: WatchPage = ['lapDuration', 'lapDistance', 'lapPace'];

export function WatchPagesCard({
  onEdit,
}: {
  onEdit: (pageIndex: number) => void;
}): ReactElement {
  const {t} = useTranslation('companion');
  const [{pages}, saveWatchSettings] = useWatchSettings();
  const hasAccess = useAppSelector(selectFeatureAccess).watchCustomization;
  const requirePremium = usePremiumGate();

  async function addPage(): Promise<void> {
    if (await saveWatchSettings({pages: [...pages, NEW_PAGE]})) {
      onEdit(pages.length);
    }
  }

  if (!hasAccess) {
    return (
      <Touchable
        onPress={() => requirePremium('watchCustomization', () => onEdit(0))}>
        <Card className="flex-row flex-wrap items-center">
          <WatchPreview page={STANDARD_WATCH_PAGE} width={THUMBNAIL_WIDTH} />
          <View className="grow basis-32 items-start gap-1.5">
            <PremiumChip />
            <Text variant="heading">{t('pages.customize')}</Text>
            <Text variant="caption" tone="muted">
              {t('pages.customizeBody', {pageCount: MAX_WATCH_PAGE_COUNT})}
            </Text>
          </View>
        </Card>
      </Touchable>
    );
  }
  return (
    <Card>
      <View className="flex-row flex-wrap justify-evenly gap-3">
        {pages.map((page, pageIndex) => (
          <Touchable
            key={pageIndex}
            className="items-center gap-1.5"
            onPress={() => onEdit(pageIndex)}>
            <WatchPreview page={page} width={THUMBNAIL_WIDTH} />
            <Text variant="captionStrong" tone="accent">
              {t('pages.name', {pageNumber: pageIndex + 1})}
            </Text>
          </Touchable>
        ))}
      </View>
      {pages.length < MAX_WATCH_PAGE_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('pages.add')}
          onPress={addPage}
        />
      )}
    </Card>
  );
}
