import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {Ring} from '../../../components/Ring';
import {Text} from '../../../components/Text';
import {
  FREE_FLYOVER_DAY_COUNT,
  type PremiumFeature,
} from '../../../lib/entitlement/featureAccess';
import {DATA_GRADIENTS} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';
import {FEATURE_ICONS} from '../featureIcons';

const EMBLEM_SIZE = 80;

function FeatureEmblem({feature}: {feature: PremiumFeature}): ReactElement {
  const {colors} = useTheme();
  const {icon: Icon} = FEATURE_ICONS[feature];
  return (
    <View className="rounded-full bg-card p-1.5" style={{width: EMBLEM_SIZE}}>
      <Ring progress={{ratio: 0.78}} colors={DATA_GRADIENTS.progress}>
        <Icon size={28} color={colors.primary} />
      </Ring>
    </View>
  );
}

/** Names the feature that the user reached for. */
export function UpgradeHero({
  feature,
}: {
  feature?: PremiumFeature;
}): ReactElement {
  const {t} = useTranslation('premium');
  const textKey = feature ? (`features.${feature}` as const) : 'general';
  return (
    <View className="items-center gap-1 px-3 pb-1.5">
      <View className="mb-2">
        {feature ? (
          <FeatureEmblem feature={feature} />
        ) : (
          <AppIcon size={EMBLEM_SIZE} />
        )}
      </View>
      <Text role="heading" variant="title" className="max-w-full text-center">
        {t(`${textKey}.headline`)}
      </Text>
      <Text className="max-w-full text-center">
        {t(`${textKey}.body`, {flyoverDayCount: FREE_FLYOVER_DAY_COUNT})}
      </Text>
    </View>
  );
}
