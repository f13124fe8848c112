import {useMemo} from 'react';
import {useMapColorScheme} from '../../components/map/useMapColorScheme';
import {
  filterTracks,
  omitSaturatedTracks,
  type HeatmapFilter,
} from '../../lib/loops/heatmap';
import type {PastTrack} from '../../lib/loops/pastTracks';
import type {MapPolyline} from '../../services/mapView';
import {MAP_COLORS} from '../../themes/mapColors';

const TRACK_WIDTH = 2.5;

export function useHeatmapPolylines(
  tracks: PastTrack[] | null,
  filter: HeatmapFilter,
  isFaint: boolean,
): MapPolyline[] {
  const {heatmap, faintHeatmap} = MAP_COLORS[useMapColorScheme()];
  const color = isFaint ? faintHeatmap : heatmap;
  const drawnTracks = useMemo(
    () => omitSaturatedTracks(filterTracks(tracks ?? [], filter)),
    [tracks, filter],
  );
  return useMemo(
    () =>
      drawnTracks.map(({workout, positions}) => ({
        id: `track-${workout.id}`,
        positions,
        color,
        width: TRACK_WIDTH,
      })),
    [drawnTracks, color],
  );
}
