import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {useAppSelector} from '../hooks/useAppStore';
import {ArticleScreen} from '../screens/articles/ArticleScreen';
import {DrawRouteScreen} from '../screens/drawing/DrawRouteScreen';
import {FlyoverScreen} from '../screens/flyover/FlyoverScreen';
import {GuidanceScreen} from '../screens/guidance/GuidanceScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {UpgradeScreen} from '../screens/premium/UpgradeScreen';
import {RecapScreen} from '../screens/recap/RecapScreen';
import {BloodPressureReportScreen} from '../screens/reports/BloodPressureReportScreen';
import {RoutePreviewScreen} from '../screens/routes/RoutePreviewScreen';
import {HeartRateSettingsScreen} from '../screens/settings/HeartRateSettingsScreen';
import {TrendScreen} from '../screens/trends/TrendScreen';
import {WorkoutDetailScreen} from '../screens/workouts/WorkoutDetailScreen';
import {useTheme} from '../themes/ThemeProvider';
import {navigationRef} from './navigationRef';
import type {RootStackParams} from './routeParams';
import {TabNavigator} from './TabNavigator';
import {useExternalNavigation} from './useExternalNavigation';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const {colors, colorScheme} = useTheme();
  const isOnboardingComplete = useAppSelector(
    state => state.settings.isOnboardingComplete,
  );
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(isReady && isOnboardingComplete);

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.screen,
      primary: colors.accent,
    },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
            <Stack.Screen name="Trend" getComponent={() => TrendScreen} />
            <Stack.Screen
              name="BloodPressureReport"
              getComponent={() => BloodPressureReportScreen}
            />
            <Stack.Screen
              name="WorkoutDetail"
              getComponent={() => WorkoutDetailScreen}
            />
            <Stack.Screen name="Flyover" getComponent={() => FlyoverScreen} />
            <Stack.Screen name="Recap" getComponent={() => RecapScreen} />
            <Stack.Screen
              name="RoutePreview"
              getComponent={() => RoutePreviewScreen}
            />
            <Stack.Screen
              name="DrawRoute"
              getComponent={() => DrawRouteScreen}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen
              name="Guidance"
              getComponent={() => GuidanceScreen}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen
              name="HeartRateSettings"
              getComponent={() => HeartRateSettingsScreen}
            />
            <Stack.Screen
              name="Upgrade"
              getComponent={() => UpgradeScreen}
              options={{animation: 'slide_from_bottom'}}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
