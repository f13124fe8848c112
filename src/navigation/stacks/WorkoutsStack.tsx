import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {PersonalBestsScreen} from '../../screens/workouts/PersonalBestsScreen';
import {WorkoutListScreen} from '../../screens/workouts/WorkoutListScreen';

export type WorkoutsStackParams = {
  WorkoutList: undefined;
  PersonalBests: undefined;
};

const Stack = createNativeStackNavigator<WorkoutsStackParams>();

export function WorkoutsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="WorkoutList" component={WorkoutListScreen} />
      <Stack.Screen
        name="PersonalBests"
        getComponent={() => PersonalBestsScreen}
      />
    </Stack.Navigator>
  );
}
