import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import type {PointOfInterest} from '../../../../common/schemas/pois';
import {IconButton} from '../../../components/IconButton';
import {useScreenInsets} from '../../../hooks/useScreenInsets';
import type {UserPosition} from '../../../hooks/useUserPosition';
import type {MapCamera} from '../../../services/mapView';
import {RouteDraftCard} from '../../drawing/RouteDraftCard';
import type {LoopRequest} from '../planner/loopOptions';
import {useAndroidBackButton} from '../useAndroidBackButton';
import type {DrinkingWater} from '../useDrinkingWater';
import {FocusedPoiCard} from './FocusedPoiCard';
import {LocationBanner} from './LocationBanner';
import {MapActions} from './MapActions';
import {MapSearchBar} from './MapSearchBar';
import {PoiSearchResults} from './PoiSearchResults';
import {WaterNotice} from './WaterNotice';

/** The locate button sits above the map's credit. */
const LOCATE_BUTTON_OFFSET = 26;

interface ExploreOverlayProps {
  userPosition: UserPosition;
  camera: MapCamera;
  focusedPoi: PointOfInterest | null;
  water: DrinkingWater;
  /** The height of the cards above the tab bar. */
  cardsHeight: number;
  onCardsHeightChange: (height: number) => void;
  onFocusPoi: (poi: PointOfInterest | null) => void;
  onLocate: () => void;
  onLayersPress: () => void;
  onPlanLoop: (request: LoopRequest) => void;
}

/** The controls over the map while the planner is closed. */
export function ExploreOverlay({
  userPosition,
  camera,
  focusedPoi,
  water,
  cardsHeight,
  onCardsHeightChange,
  onFocusPoi,
  onLocate,
  onLayersPress,
  onPlanLoop,
}: ExploreOverlayProps): ReactElement {
  const {t} = useTranslation('map');
  const insets = useScreenInsets();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  useAndroidBackButton(
    () => (query === '' ? onFocusPoi(null) : setSearchText('')),
    query !== '' || focusedPoi !== null,
  );

  function selectPoi(poi: PointOfInterest): void {
    Keyboard.dismiss();
    setSearchText('');
    onFocusPoi(poi);
  }

  return (
    <>
      {query === '' && (
        <>
          <View
            className="absolute right-3"
            style={{
              bottom: insets.tabBarBottom + cardsHeight + LOCATE_BUTTON_OFFSET,
            }}>
            <IconButton
              icon={LocateFixed}
              variant="floating"
              accessibilityLabel={t('actions.locate')}
              onPress={onLocate}
            />
          </View>
          <View
            pointerEvents="box-none"
            className="absolute inset-x-0 gap-2 px-4"
            style={{bottom: insets.tabBarBottom}}
            onLayout={({nativeEvent: {layout}}) =>
              layout.height > 0 && onCardsHeightChange(layout.height)
            }>
            {focusedPoi ? (
              <FocusedPoiCard
                poi={focusedPoi}
                userPosition={userPosition.position}
                onPlanLoop={() =>
                  onPlanLoop({
                    startPoi: focusedPoi,
                    includeLandmarks: focusedPoi.isNotable,
                  })
                }
                onClose={() => onFocusPoi(null)}
              />
            ) : (
              <>
                <RouteDraftCard />
                <MapActions camera={camera} onPlanLoop={() => onPlanLoop({})} />
              </>
            )}
          </View>
        </>
      )}
      <MapSearchBar
        text={searchText}
        onTextChange={setSearchText}
        onLayersPress={onLayersPress}>
        {query === '' ? (
          <>
            {!focusedPoi && <LocationBanner {...userPosition} />}
            <WaterNotice {...water} />
          </>
        ) : (
          <PoiSearchResults
            query={query}
            mapCenter={camera.center}
            userPosition={userPosition.position}
            onSelect={selectPoi}
          />
        )}
      </MapSearchBar>
    </>
  );
}
