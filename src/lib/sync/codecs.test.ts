import range from 'lodash/range';
import {hashId} from './hashId';
import {decodeSamples, encodeSamples} from './sampleBlock';
import {decodeTrack, encodeTrack} from './trackCodec';
import {cleanTrack} from './validateRecords';

const START_MS = Date.UTC(2026, 0, 1);
const heartRates = range(1000).map(index => ({
  idHash: hashId(`id-${index}`),
  source: 'watch',
  utcOffsetMin: -300,
  startMs: START_MS + index * 5001,
  endMs: START_MS + index * 5001,
  value: 60.5 + (index % 90),
  variant: null,
}));

test.each([
  ['heart rate', heartRates],
  [
    'sleep across a clock change',
    [
      {...heartRates[0], endMs: START_MS + 9, value: 0, variant: 'deep'},
      {...heartRates[1], value: 0, variant: 'rem', utcOffsetMin: -240},
    ],
  ],
])('a block of %s decodes to its samples', (_, samples) => {
  expect(decodeSamples(encodeSamples(samples), 'watch', START_MS)).toEqual(
    samples,
  );
});

test('a heart-rate sample takes 16 bytes', () => {
  const byteCount = Object.values(encodeSamples(heartRates)).reduce(
    (sum, column) => sum + column.length,
    0,
  );

  expect(byteCount / heartRates.length).toBeCloseTo(16, 1);
});

test('similar ids have distinct hashes', () => {
  expect(
    new Set(range(100_000).map(index => hashId(`sample-${index}`))).size,
  ).toBe(100_000);
});

test('a track decodes to its points', () => {
  const track = [
    {
      lat: -33.856784,
      lon: 179.999999,
      elevationM: -12.5,
      timeMs: START_MS - 250,
    },
    {
      lat: -33.856701,
      lon: -179.999999,
      elevationM: null,
      timeMs: START_MS + 40 * 3_600_000,
    },
  ];

  expect(decodeTrack(encodeTrack(track, START_MS), START_MS)).toEqual(track);
});

test('an impossible point is dropped from a track, and an impossible elevation from its point', () => {
  const point = {lat: 1, lon: 2, elevationM: 3, timeMs: START_MS};

  expect(
    cleanTrack(
      [
        point,
        {...point, lat: 91},
        {...point, timeMs: NaN},
        {...point, elevationM: 1e9},
      ],
      START_MS,
    ),
  ).toEqual([point, {...point, elevationM: null}]);
});
