import {readFileSync} from 'node:fs';
import {createRoutePath} from '../../src/lib/gpx/createRoutePath';
import {parseGpxParts} from '../../src/lib/gpx/readGpxParts';
import {createGuidancePath} from '../../src/lib/guidance/guidancePath';
import {addGpsError, createFix, replayFixes} from '../simulateFixes';
import {getDataPath} from './dataDirectory';
import {readRecording} from './readRecording';

const expectations = Object.entries(
  JSON.parse(readFileSync(getDataPath('gpx', 'expected.json'), 'utf8')),
);
const readParts = fileName =>
  parseGpxParts(readFileSync(getDataPath('gpx', fileName)), fileName);

test.each(expectations.filter(([, expected]) => expected.route_m !== null))(
  '%s has the expected length',
  async (fileName, expected) => {
    expect(
      Math.abs((await readParts(fileName))[0].distanceM - expected.route_m),
    ).toBeLessThan(0.2);
  },
);

test.each(expectations.filter(([, expected]) => expected.route_m === null))(
  '%s is unreadable',
  async fileName => {
    await expect(readParts(fileName)).rejects.toThrow(
      expect.objectContaining({code: 'unreadable'}),
    );
  },
);

const recordedFileNames = expectations
  .filter(([, expected]) => expected.route_m > 1000 && expected.elapsed_s > 0)
  .map(([fileName]) => fileName);

describe.each(recordedFileNames)(
  '%s replayed with 12 m of bias and 4 m of noise',
  fileName => {
    let replays;
    let trueDistancesM;

    beforeAll(async () => {
      const [{points}] = await readParts(fileName);
      const path = createGuidancePath({
        ...createRoutePath(points),
        sport: 'run',
      });
      const recording = await readRecording(fileName);
      const startIndex = recording.findIndex((_, offset) =>
        points.every(
          (point, index) => point.lat === recording[offset + index]?.lat,
        ),
      );
      const fixes = points.map((point, index) =>
        createFix(point, recording[startIndex + index].timeMs),
      );
      replays = Array.from({length: 10}, (_, seed) =>
        replayFixes(path, addGpsError(fixes, {biasM: 12, noiseM: 4, seed})),
      );

      // The path keeps a subset of the recorded points, so each fix lies at or before the next kept vertex.
      let vertex = 0;
      trueDistancesM = points.map(point => {
        const distanceM = path.distancesM[vertex];
        const {lat, lon} = path.positions[vertex];
        if (
          vertex < path.positions.length - 1 &&
          Math.abs(point.lat - lat) < 6e-7 &&
          Math.abs(point.lon - lon) < 6e-7
        ) {
          vertex++;
        }
        return distanceM;
      });
    });

    test('arrives without a false alert', () => {
      for (const {statusAlertTypes} of replays) {
        expect(statusAlertTypes).toEqual(['routeReached', 'arrived']);
      }
    });

    test('progress never runs 75 m ahead', () => {
      const leadsM = replays.map(({states}) =>
        Math.max(
          ...states.map(
            (state, index) =>
              state.progress.distanceAlongM - trueDistancesM[index],
          ),
        ),
      );
      expect(Math.max(...leadsM)).toBeLessThan(75);
    });
  },
);
