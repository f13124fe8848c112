import {getCumulativeDistancesM} from '../../common/geometry/distance';
import {decodePolyline} from '../../common/geometry/polyline';
import type {Position} from '../../common/schemas/position';
import type {Path, RouteSport} from '../../common/schemas/routing';
import {FakeConnectivity} from '../../test/fakes/fakeSystem';
import {createEmulatorClient} from '../createEmulatorClient';
import type {SyntheticLoop} from '../health/scenarios';

const LOOP_REQUESTS: {
  sport: RouteSport;
  targetDistanceM: number;
  loopCount: number;
}[] = [
  {sport: 'run', targetDistanceM: 6_000, loopCount: 3},
  {sport: 'run', targetDistanceM: 12_000, loopCount: 2},
  {sport: 'walk', targetDistanceM: 2_200, loopCount: 2},
  {sport: 'ride', targetDistanceM: 28_000, loopCount: 2},
];

function addElevations({
  polyline,
  distanceM,
  elevationProfileM: profileM,
}: Path): SyntheticLoop['positions'] {
  const positions = decodePolyline(polyline);
  const distancesM = getCumulativeDistancesM(positions);
  return positions.map((position, index) => {
    if (!profileM) {
      return {...position, elevationM: null};
    }
    const offset =
      Math.min(1, distancesM[index] / distanceM) * (profileM.length - 1);
    const lowerM = profileM[Math.floor(offset)];
    return {
      ...position,
      elevationM:
        lowerM + (offset % 1) * (profileM[Math.ceil(offset)] - lowerM),
    };
  });
}

/** Loops on the loaded region's streets, for the synthetic workouts to follow. */
export async function fetchSyntheticLoops(
  start: Position,
): Promise<SyntheticLoop[]> {
  const client = createEmulatorClient(new FakeConnectivity());
  const loops: SyntheticLoop[] = [];
  for (const {sport, targetDistanceM, loopCount} of LOOP_REQUESTS) {
    // Where the region has no such loop, the generator invents a track.
    const {candidates} = await client
      .invoke('generateLoops', {start, sport, targetDistanceM})
      .catch(() => ({candidates: []}));
    loops.push(
      ...candidates
        .slice(0, loopCount)
        .map(path => ({sport, positions: addElevations(path)})),
    );
  }
  return loops;
}
