import {useEffect} from 'react';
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

/** Opens the screen that a tapped notification names. */
export function useNotificationNavigation(isEnabled: boolean): void {
  const {notifications} = useServices();
  useEffect(
    () => (isEnabled ? notifications.onPress(openTarget) : undefined),
    [isEnabled, notifications],
  );
}
