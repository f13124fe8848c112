import {decodePathPoints} from '../../common/geometry/decodePathPoints';
import type {Position} from '../../common/schemas/position';
import type {RouteSport} from '../../common/schemas/routing';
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
        .map(path => ({sport, positions: decodePathPoints(path)})),
    );
  }
  return loops;
}
