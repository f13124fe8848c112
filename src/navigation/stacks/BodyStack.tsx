import type {CompositeScreenProps} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {LocalDate} from '../../models/localDate';
import {BloodPressureReadingsScreen} from '../../screens/bloodPressure/BloodPressureReadingsScreen';
import {BodyScreen} from '../../screens/body/BodyScreen';
import type {BodySection} from '../../screens/body/dailySections';
import {NightListScreen} from '../../screens/sleep/NightListScreen';
import type {RootScreenProps} from '../routeParams';

export type BodyStackParams = {
  /** The defaults are sleep and today. */
  Body: {section?: BodySection; date?: LocalDate} | undefined;
  NightList: undefined;
  BloodPressureReadings: {tag: string | null};
};

export type BodyScreenProps<Name extends keyof BodyStackParams> =
  CompositeScreenProps<
    NativeStackScreenProps<BodyStackParams, Name>,
    RootScreenProps<'Tabs'>
  >;

const Stack = createNativeStackNavigator<BodyStackParams>();

export function BodyStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Body" component={BodyScreen} />
      <Stack.Screen name="NightList" getComponent={() => NightListScreen} />
      <Stack.Screen
        name="BloodPressureReadings"
        getComponent={() => BloodPressureReadingsScreen}
      />
    </Stack.Navigator>
  );
}
