import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useGuidanceResume} from '../screens/guidance/useGuidanceResume';
import type {TabParams} from './routeParams';
import {ArticlesStack} from './stacks/ArticlesStack';
import {BodyStack} from './stacks/BodyStack';
import {MapStack} from './stacks/MapStack';
import {TodayStack} from './stacks/TodayStack';
import {WorkoutsStack} from './stacks/WorkoutsStack';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useGuidanceResume();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="TodayTab" component={TodayStack} />
      <Tab.Screen name="BodyTab" getComponent={() => BodyStack} />
      <Tab.Screen name="WorkoutsTab" getComponent={() => WorkoutsStack} />
      <Tab.Screen name="MapTab" getComponent={() => MapStack} />
      <Tab.Screen name="ArticlesTab" getComponent={() => ArticlesStack} />
    </Tab.Navigator>
  );
}
