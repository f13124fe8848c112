import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard, View} from 'react-native';
import type {PointOfInterest} from '../../../common/schemas/pois';
import {MapStatusBar} from '../../components/map/MapStatusBar';
import {
  NEIGHBORHOOD_ZOOM,
  ThemedMap,
  WORLD_CAMERA,
} from '../../components/map/ThemedMap';
import {
  MAP_HEADER_HEIGHT,
  RESTING_SNAP_INDEX,
  useMapSheetLayout,
} from '../../components/map/useMapSheetLayout';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import {useUserPosition} from '../../hooks/useUserPosition';
import {findUsualSport} from '../../lib/loops/pastTracks';
import type {MapStackScreenProps} from '../../navigation/stacks/MapStack';
import {HIDDEN_TAB_BAR_OPTIONS} from '../../navigation/TabBar';
import {ExploreOverlay} from './components/ExploreOverlay';
import {INITIAL_LAYER_OPTIONS, LayersDialog} from './components/LayersDialog';
import {
  createLoopOptions,
  type LoopOptions,
  type LoopRequest,
} from './planner/loopOptions';
import {LoopPlanner, type PlannerScene} from './planner/LoopPlanner';
import {usePlannerLayers} from './planner/usePlannerLayers';
import {useDrinkingWater, type VisibleArea} from './useDrinkingWater';
import {useHeatmapPolylines} from './useHeatmapPolylines';
import {useMapFocus} from './useMapFocus';
import {useMapLayers} from './useMapLayers';
import {usePastTracks} from './usePastTracks';

const PLANNER_SHEET_RATIO = 0.57;
const TOWN_ZOOM = 13;
const STREET_ZOOM = 16;

export function MapScreen({
  navigation,
  route: {params},
}: MapStackScreenProps<'Map'>): ReactElement {
  const insets = useScreenInsets();
  const userPosition = useUserPosition();
  const tracks = usePastTracks();
  const [layerOptions, setLayerOptions] = useState(INITIAL_LAYER_OPTIONS);
  const [isLayersDialogOpen, setIsLayersDialogOpen] = useState(false);
  const [visibleArea, setVisibleArea] = useState<VisibleArea | null>(null);
  const [focusedPoi, setFocusedPoi] = useState<PointOfInterest | null>(null);
  const [loopOptions, setLoopOptions] = useState<LoopOptions | null>(null);
  const [plannerScene, setPlannerScene] = useState<PlannerScene | null>(null);
  const [cardsHeight, setCardsHeight] = useState(0);
  const sheetLayout = useMapSheetLayout(PLANNER_SHEET_RATIO);
  const isPlanning = loopOptions !== null;

  const defaultCenter =
    userPosition.position ?? tracks?.[0]?.positions[0] ?? null;
  const {mapRef, focusPosition, handleReady, handleUserPan} = useMapFocus(
    isPlanning ? null : defaultCenter,
  );
  const water = useDrinkingWater(
    layerOptions.isWaterVisible ? visibleArea : null,
  );
  const plannerLayers = usePlannerLayers(
    plannerScene,
    loopOptions?.includeViewpoint ?? false,
  );
  const layers = useMapLayers({
    heatmapPolylines: useHeatmapPolylines(
      layerOptions.isHeatmapVisible ? tracks : null,
      layerOptions.heatmapFilter,
      isPlanning,
    ),
    waterMarkers: water.markers,
    plannerLayers: isPlanning ? plannerLayers : null,
    focusedPoi,
    userPosition: userPosition.position,
  });

  function focusPoi(poi: PointOfInterest | null): void {
    setFocusedPoi(poi);
    if (poi) {
      focusPosition(
        poi.position,
        poi.category === 'town' ? TOWN_ZOOM : STREET_ZOOM,
      );
    }
  }

  async function locateUser(): Promise<void> {
    const position = await userPosition.requestPosition();
    if (position) {
      focusPosition(position);
    }
  }

  function openPlanner(request: LoopRequest): void {
    setFocusedPoi(request.startPoi ?? null);
    sheetLayout.setSnapIndex(RESTING_SNAP_INDEX);
    setLoopOptions(createLoopOptions(request, findUsualSport(tracks ?? [])));
    if (!request.startPoi) {
      void userPosition.requestPosition();
    }
  }

  const closePlanner = (): void => setLoopOptions(null);

  const applyParams = useEffectEvent(() => {
    if (params?.loopRequest) {
      openPlanner(params.loopRequest);
    } else if (params?.focusedPoi) {
      closePlanner();
      focusPoi(params.focusedPoi);
    } else {
      return;
    }
    navigation.setParams({loopRequest: undefined, focusedPoi: undefined});
  });
  useEffect(() => applyParams(), [params]);

  useLayoutEffect(() => {
    navigation
      .getParent()
      ?.setOptions(
        isPlanning ? HIDDEN_TAB_BAR_OPTIONS : {tabBarStyle: undefined},
      );
  }, [navigation, isPlanning]);

  const initialCamera = defaultCenter
    ? {center: defaultCenter, zoom: NEIGHBORHOOD_ZOOM}
    : WORLD_CAMERA;
  return (
    <View className="flex-1 overflow-hidden bg-screen">
      <MapStatusBar />
      <ThemedMap
        ref={mapRef}
        {...layers}
        initialCamera={initialCamera}
        fittedBounds={plannerLayers.bounds}
        padding={{
          top: insets.top + MAP_HEADER_HEIGHT,
          bottom: isPlanning
            ? sheetLayout.coveredHeight
            : insets.tabBarBottom + cardsHeight,
          left: 0,
          right: 0,
        }}
        onReady={handleReady}
        onPress={() => Keyboard.dismiss()}
        onUserPan={handleUserPan}
        onCameraIdle={(camera, bounds) => setVisibleArea({camera, bounds})}
      />
      {loopOptions ? (
        <LoopPlanner
          options={loopOptions}
          userPosition={userPosition}
          tracks={tracks}
          sheetLayout={sheetLayout}
          onOptionsChange={setLoopOptions}
          onSceneChange={setPlannerScene}
          onClose={closePlanner}
        />
      ) : (
        <ExploreOverlay
          userPosition={userPosition}
          camera={visibleArea?.camera ?? initialCamera}
          focusedPoi={focusedPoi}
          water={water}
          cardsHeight={cardsHeight}
          onCardsHeightChange={setCardsHeight}
          onFocusPoi={focusPoi}
          onLocate={locateUser}
          onLayersPress={() => setIsLayersDialogOpen(true)}
          onPlanLoop={openPlanner}
        />
      )}
      {isLayersDialogOpen && (
        <LayersDialog
          options={layerOptions}
          tracks={tracks ?? []}
          onChange={setLayerOptions}
          onClose={() => setIsLayersDialogOpen(false)}
        />
      )}
    </View>
  );
}
