import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow, SwitchRow} from '../../../components/ListRow';
import {SPORT_ICONS} from '../../../constants/sportIcons';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {describeRange} from '../../../lib/watch/targetRanges';
import {
  TARGET_RANGE_SPORTS,
  type TargetRangeSport,
} from '../../../models/watchSettings';
import {selectFeatureAccess} from '../../../store/entitlement/entitlementSelectors';
import {useTheme} from '../../../themes/ThemeProvider';
import {usePrescribedRange} from '../usePrescribedRange';
import {useWatchSettings} from '../useWatchSettings';

export function TargetRangesCard({
  onEdit,
}: {
  onEdit: (sport: TargetRangeSport) => void;
}): ReactElement {
  const {t} = useTranslation(['companion', 'common']);
  const {colors} = useTheme();
  const formatter = useFormatter();
  const [settings, saveWatchSettings] = useWatchSettings();
  const prescribedRange = usePrescribedRange();
  const hasAccess = useAppSelector(selectFeatureAccess).watchCustomization;
  const requirePremium = usePremiumGate();
  const lockIcon = hasAccess ? undefined : (
    <Lock size={16} color={colors.accent} />
  );

  function describeSetting(sport: TargetRangeSport): string {
    const setting = settings.targetRanges[sport];
    return setting.type === 'none'
      ? t('ranges.none')
      : describeRange(formatter, sport, setting.type, setting[setting.type]);
  }

  return (
    <Card variant="list">
      {TARGET_RANGE_SPORTS.map(sport => (
        <ListRow
          key={sport}
          icon={SPORT_ICONS[sport]}
          title={t(`common:sports.${sport}`)}
          subtitle={
            hasAccess ? describeSetting(sport) : t('common:premium.label')
          }
          trailing={lockIcon}
          onPress={() =>
            requirePremium('watchCustomization', () => onEdit(sport))
          }
        />
      ))}
      {hasAccess ? (
        <SwitchRow
          icon={Target}
          title={t('ranges.prescribed.title')}
          subtitle={
            prescribedRange
              ? t(
                  prescribedRange.isBelowAlertEnabled
                    ? 'ranges.prescribed.body'
                    : 'ranges.prescribed.intervalsBody',
                  {
                    sport: t(`common:sports.${prescribedRange.sport}`),
                    range: prescribedRange.text,
                  },
                )
              : t('ranges.prescribed.unavailable')
          }
          value={settings.isPrescribedRangeEnabled}
          onChange={isPrescribedRangeEnabled =>
            saveWatchSettings({isPrescribedRangeEnabled})
          }
        />
      ) : (
        <ListRow
          icon={Target}
          title={t('ranges.prescribed.title')}
          subtitle={t('ranges.prescribed.locked')}
          trailing={lockIcon}
          onPress={() => requirePremium('watchCustomization')}
        />
      )}
    </Card>
  );
}
