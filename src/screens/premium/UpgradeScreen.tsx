import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Backdrop} from '../../components/Backdrop';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {showToast} from '../../components/ToastHost';
import {FLOATING_SHADOW} from '../../constants/layout';
import {useAppSelector} from '../../hooks/useAppStore';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import type {RootScreenProps} from '../../navigation/routeParams';
import {selectEntitlement} from '../../store/entitlement/entitlementSelectors';
import {FeatureList} from './components/FeatureList';
import {PrescriptionNotice} from './components/PrescriptionNotice';
import {PurchasePanel} from './components/PurchasePanel';
import {UpgradeHeader} from './components/UpgradeHeader';
import {UpgradeHero} from './components/UpgradeHero';
import {usePurchaseFlow} from './usePurchaseFlow';

/** Below this window height, at the default text size, a fixed panel would leave too little to scroll in. */
const MIN_FIXED_PANEL_WINDOW_HEIGHT = 720;

export function UpgradeScreen({
  navigation,
  route,
}: RootScreenProps<'Upgrade'>): ReactElement {
  const {t} = useTranslation('premium');
  const {feature} = route.params;
  const insets = useScreenInsets();
  const {height, fontScale} = useWindowDimensions();
  const flow = usePurchaseFlow();
  const isFocused = useIsFocused();
  const isPremium = useAppSelector(selectEntitlement).tier === 'premium';

  // Closing returns the focus to the screen below, where `usePremiumGate` continues the action.
  useEffect(() => {
    if (isPremium && isFocused) {
      showToast('success', t('outcomes.granted'));
      navigation.goBack();
    }
  }, [isPremium, isFocused, navigation, t]);

  const isPanelFixed = height / fontScale >= MIN_FIXED_PANEL_WINDOW_HEIGHT;
  return (
    <View className="flex-1 bg-screen" style={{paddingTop: insets.top}}>
      <Backdrop />
      <UpgradeHeader flow={flow} onClose={() => navigation.goBack()} />
      <ScrollView>
        <View className="gap-2.5 px-3" style={{paddingBottom: insets.bottom}}>
          <UpgradeHero feature={feature} />
          <PrescriptionNotice />
          {!isPanelFixed && (
            <Card>
              <PurchasePanel flow={flow} />
            </Card>
          )}
          <FeatureList excludedFeature={feature} />
          <Text variant="caption" className="px-4 text-center">
            {t('alwaysFree')}
          </Text>
        </View>
      </ScrollView>
      {isPanelFixed && (
        <View
          className="gap-3 rounded-t-card border-t border-track bg-card px-4 pt-4"
          style={[FLOATING_SHADOW, {paddingBottom: insets.bottom}]}>
          <PurchasePanel flow={flow} />
        </View>
      )}
    </View>
  );
}
