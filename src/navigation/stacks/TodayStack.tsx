import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {TargetRangeSport} from '../../models/watchSettings';
import {ExportScreen} from '../../screens/export/ExportScreen';
import {AboutScreen} from '../../screens/settings/AboutScreen';
import {AppearanceScreen} from '../../screens/settings/AppearanceScreen';
import {LicensesScreen} from '../../screens/settings/LicensesScreen';
import {NotificationSettingsScreen} from '../../screens/settings/NotificationSettingsScreen';
import {PermissionsScreen} from '../../screens/settings/PermissionsScreen';
import {PrivacyScreen} from '../../screens/settings/PrivacyScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {SleepSourceScreen} from '../../screens/settings/SleepSourceScreen';
import {UnitsScreen} from '../../screens/settings/UnitsScreen';
import {TodayScreen} from '../../screens/today/TodayScreen';
import {TargetRangeScreen} from '../../screens/watch/TargetRangeScreen';
import {WatchPageScreen} from '../../screens/watch/WatchPageScreen';
import {WatchSettingsScreen} from '../../screens/watch/WatchSettingsScreen';

export type TodayStackParams = {
  Today: undefined;
  Settings: undefined;
  Appearance: undefined;
  Units: undefined;
  NotificationSettings: undefined;
  Permissions: undefined;
  SleepSource: undefined;
  Export: undefined;
  Privacy: undefined;
  About: undefined;
  Licenses: undefined;
  WatchSettings: undefined;
  WatchPage: {pageIndex: number};
  TargetRange: {sport: TargetRangeSport};
};

const Stack = createNativeStackNavigator<TodayStackParams>();

export function TodayStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} />
      <Stack.Screen name="Units" getComponent={() => UnitsScreen} />
      <Stack.Screen
        name="NotificationSettings"
        getComponent={() => NotificationSettingsScreen}
      />
      <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />
      <Stack.Screen name="SleepSource" getComponent={() => SleepSourceScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
      <Stack.Screen
        name="WatchSettings"
        getComponent={() => WatchSettingsScreen}
      />
      <Stack.Screen name="WatchPage" getComponent={() => WatchPageScreen} />
      <Stack.Screen name="TargetRange" getComponent={() => TargetRangeScreen} />
    </Stack.Navigator>
  );
}
