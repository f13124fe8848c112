import X from 'lucide-react-native/icons/x';
import {useEffect, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Position} from '../../../../common/schemas/position';
import {IconButton} from '../../../components/IconButton';
import {LocationNotice} from '../../../components/map/LocationNotice';
import {ManualSpeedRow} from '../../../components/map/ManualSpeedRow';
import {MapSheet} from '../../../components/map/MapSheet';
import type {MapSheetLayout} from '../../../components/map/useMapSheetLayout';
import {Text} from '../../../components/Text';
import {FLOATING_SHADOW} from '../../../constants/layout';
import {useScreenInsets} from '../../../hooks/useScreenInsets';
import type {UserPosition} from '../../../hooks/useUserPosition';
import type {PastTrack} from '../../../lib/loops/pastTracks';
import {useAndroidBackButton} from '../useAndroidBackButton';
import {LoopCardList} from './LoopCardList';
import {LoopControls} from './LoopControls';
import type {LoopOptions} from './loopOptions';
import {useLoopRequest} from './useLoopRequest';
import {useLoopResults, type ColoredLoopCard} from './useLoopResults';
import {usePlannerSubtitle} from './usePlannerSubtitle';

/** What the map behind the planner draws. */
export interface PlannerScene {
  start: Position | null;
  cards: ColoredLoopCard[];
}

interface LoopPlannerProps {
  options: LoopOptions;
  userPosition: UserPosition;
  tracks: PastTrack[] | null;
  sheetLayout: MapSheetLayout;
  onOptionsChange: (options: LoopOptions) => void;
  onSceneChange: (scene: PlannerScene | null) => void;
  onClose: () => void;
}

export function LoopPlanner({
  options,
  userPosition,
  tracks,
  sheetLayout,
  onOptionsChange,
  onSceneChange,
  onClose,
}: LoopPlannerProps): ReactElement {
  const {t} = useTranslation('map');
  const insets = useScreenInsets();
  const {size, start, targetDistanceM, request} = useLoopRequest(
    options,
    userPosition.position,
  );
  const results = useLoopResults(request, tracks);
  const subtitle = usePlannerSubtitle(options, targetDistanceM);
  useAndroidBackButton(onClose);

  const cards = results.loops?.pages[results.pageIndex];
  const scene = useMemo(() => ({start, cards: cards ?? []}), [start, cards]);
  useEffect(() => {
    onSceneChange(scene);
    return () => onSceneChange(null);
  }, [scene, onSceneChange]);

  const isLocationMissing =
    start === null && userPosition.status !== 'locating';
  // Until the history has loaded, a missing speed may still arrive.
  const isSpeedRequired = targetDistanceM === null && tracks !== null;
  return (
    <>
      <View
        className="absolute inset-x-3 flex-row items-center gap-2 rounded-card bg-card py-1.5 pl-4 pr-1.5"
        style={[FLOATING_SHADOW, {top: insets.top}]}>
        <View className="flex-1">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {t('actions.planLoop')}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon={X}
          variant="inset"
          accessibilityLabel={t('planner.close')}
          onPress={onClose}
        />
      </View>
      <MapSheet
        layout={sheetLayout}
        surface="card"
        bottomInset={insets.bottom}
        onClose={onClose}>
        {isLocationMissing ? (
          <LocationNotice {...userPosition} />
        ) : (
          <>
            <LoopControls
              options={options}
              size={size}
              onChange={changes => onOptionsChange({...options, ...changes})}
            />
            {!isSpeedRequired && (
              <LoopCardList options={options} results={results} />
            )}
            {(isSpeedRequired || results.loops) && (
              <View className="px-2">
                <ManualSpeedRow sport={options.sport} />
                {isSpeedRequired && (
                  <Text variant="caption" tone="muted">
                    {t('planner.needsPace')}
                  </Text>
                )}
              </View>
            )}
          </>
        )}
      </MapSheet>
    </>
  );
}
