import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {PremiumFeature} from '../lib/entitlement/featureAccess';
import {selectFeatureAccess} from '../store/entitlement/entitlementSelectors';
import {useAppSelector} from './useAppStore';

type PremiumGate = (feature: PremiumFeature, action?: () => void) => void;

/**
 * Returns a function that runs `action` if the user has `feature`. Otherwise it
 * opens the upgrade sheet, and runs `action` when the sheet closes after a purchase.
 */
export function usePremiumGate(): PremiumGate {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const access = useAppSelector(selectFeatureAccess);
  const pendingRequest = useRef<{feature: PremiumFeature; action?: () => void}>(
    null,
  );

  useEffect(() => {
    const request = pendingRequest.current;
    if (isFocused && request) {
      pendingRequest.current = null;
      if (access[request.feature]) {
        request.action?.();
      }
    }
  }, [isFocused, access]);

  return (feature, action) => {
    if (access[feature]) {
      action?.();
      return;
    }
    pendingRequest.current = {feature, action};
    navigation.navigate('Upgrade', {feature});
  };
}
