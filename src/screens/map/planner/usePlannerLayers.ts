import {useMemo} from 'react';
import {getBounds, type Bounds} from '../../../../common/geometry/bounds';
import {padBounds} from '../../../../common/geometry/boundsOperations';
import {createPoiMarkers} from '../../../components/map/poiMarkers';
import {createRoutePolylines} from '../../../components/map/routePolylines';
import {useMapColorScheme} from '../../../components/map/useMapColorScheme';
import type {MapLayers} from '../../../components/map/useRouteLayers';
import {findViewpoint} from '../../../lib/loops/sunset';
import type {PlannerScene} from './LoopPlanner';

/** Shown around the start while there are no loops. */
const START_SURROUNDINGS_M = 900;

/** The loops on the current page, the first on top, with the places that the options asked for. */
export function usePlannerLayers(
  scene: PlannerScene | null,
  includeViewpoint: boolean,
): MapLayers & {bounds: Bounds | null} {
  const colorScheme = useMapColorScheme();
  const cards = scene?.cards;
  const start = scene?.start;
  const startBounds = useMemo(
    () => (start ? padBounds(getBounds([start]), START_SURROUNDINGS_M) : null),
    [start],
  );
  const cardBounds = useMemo(
    () =>
      cards?.length ? getBounds(cards.flatMap(card => card.positions)) : null,
    [cards],
  );
  const layers = useMemo(() => {
    const topLastCards = [...(cards ?? [])].reverse();
    const viewpoints = includeViewpoint
      ? topLastCards.flatMap(({path}) => findViewpoint(path) ?? [])
      : [];
    const landmarks = topLastCards.flatMap(({label, path}) =>
      label === 'landmarks' ? path.pois : [],
    );
    return {
      polylines: topLastCards.flatMap(({id, positions, color}) =>
        createRoutePolylines(id, positions, color, colorScheme),
      ),
      markers: createPoiMarkers([...viewpoints, ...landmarks]),
    };
  }, [cards, includeViewpoint, colorScheme]);
  return {...layers, bounds: cardBounds ?? startBounds};
}
