import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {PointOfInterest} from '../../../common/schemas/pois';
import {MapScreen} from '../../screens/map/MapScreen';
import type {LoopRequest} from '../../screens/map/planner/loopOptions';
import {PoiCollectionScreen} from '../../screens/pois/PoiCollectionScreen';
import {SavedRoutesScreen} from '../../screens/routes/SavedRoutesScreen';

export type MapStackParams = {
  /** Each parameter is a one-time request; the screen clears it. */
  Map: {loopRequest?: LoopRequest; focusedPoi?: PointOfInterest} | undefined;
  SavedRoutes: undefined;
  PoiCollection: undefined;
};

export type MapStackScreenProps<Name extends keyof MapStackParams> =
  NativeStackScreenProps<MapStackParams, Name>;

const Stack = createNativeStackNavigator<MapStackParams>();

export function MapStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="SavedRoutes" getComponent={() => SavedRoutesScreen} />
      <Stack.Screen
        name="PoiCollection"
        getComponent={() => PoiCollectionScreen}
      />
    </Stack.Navigator>
  );
}
