import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Calls `onPress` instead of navigating back, while `isEnabled` and the screen is focused. */
export function useAndroidBackButton(
  onPress: () => void,
  isEnabled: boolean = true,
): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, isEnabled]);
}
