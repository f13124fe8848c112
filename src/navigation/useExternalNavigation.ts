import {useEffect} from 'react';
import {Linking} from 'react-native';
import {TODAY_URL} from '../lib/widgets/todaySnapshot';
import type {NotificationTarget} from '../services/notifications';
import {useServices} from '../services/ServicesContext';
import {navigationRef} from './navigationRef';

function openTarget(target: NotificationTarget): void {
  switch (target.screen) {
    case 'today':
      return navigationRef.navigate(
        'Tabs',
        {screen: 'TodayTab', params: {screen: 'Today', pop: true}},
        {pop: true},
      );
    case 'sleep':
      return navigationRef.navigate(
        'Tabs',
        {
          screen: 'BodyTab',
          params: {screen: 'Body', params: {section: 'sleep'}, pop: true},
        },
        {pop: true},
      );
    case 'map':
      return navigationRef.navigate(
        'Tabs',
        {screen: 'MapTab', params: {screen: 'Map', pop: true}},
        {pop: true},
      );
    case 'workout':
      return navigationRef.navigate('WorkoutDetail', {
        workoutId: target.workoutId,
      });
  }
}

/** Opens the screen that a tapped notification or widget names. */
export function useExternalNavigation(isEnabled: boolean): void {
  const {notifications} = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const unsubscribeNotifications = notifications.onPress(openTarget);
    // A launch through the link needs no handling, as the app starts on Today.
    const linkSubscription = Linking.addEventListener(
      'url',
      ({url}) => url === TODAY_URL && openTarget({screen: 'today'}),
    );
    return () => {
      unsubscribeNotifications();
      linkSubscription.remove();
    };
  }, [isEnabled, notifications]);
}
