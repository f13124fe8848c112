import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {Text} from '../../../components/Text';
import {
  PREMIUM_FEATURES,
  type PremiumFeature,
} from '../../../lib/entitlement/featureAccess';
import {useServices} from '../../../services/ServicesContext';
import {FEATURE_ICONS} from '../featureIcons';

export function FeatureList({
  excludedFeature,
}: {
  excludedFeature?: PremiumFeature;
}): ReactElement {
  const {t} = useTranslation('premium');
  const {watch} = useServices();
  const features = PREMIUM_FEATURES.filter(
    feature =>
      feature !== excludedFeature &&
      (feature !== 'watchCustomization' || watch.isSupported),
  );
  return (
    <Card>
      <CardHeader title={t(excludedFeature ? 'alsoIncluded' : 'included')} />
      <View className="flex-row flex-wrap gap-x-2 gap-y-1.5">
        {features.map(feature => (
          <View
            key={feature}
            className="min-w-[7.5rem] grow basis-2/5 flex-row items-center gap-2">
            <IconBadge {...FEATURE_ICONS[feature]} size={32} />
            <Text variant="captionStrong" className="flex-1">
              {t(`features.${feature}.name`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
