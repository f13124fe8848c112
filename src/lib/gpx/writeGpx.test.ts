import {DOMParser} from '@xmldom/xmldom';
import fc from 'fast-check';
import {parseGpx} from './parseGpx';
import {generateGpxChunks} from './writeGpx';

const point = {
  lat: 49.41,
  lon: -8.69,
  elevationM: 112.5,
  timeMs: Date.parse('2027-01-12T10:00:00Z'),
};
const writeText = track => [...generateGpxChunks([track])].join('');
const getElementText = (text, tagName) =>
  new DOMParser({
    onError: (_, message) => {
      throw new Error(message);
    },
  })
    .parseFromString(text, 'text/xml')
    .getElementsByTagName(tagName)[0].textContent;

test('points survive a round trip, with and without optional fields', async () => {
  const points = [
    point,
    {lat: 0.0000001, lon: 0, elevationM: null, timeMs: null},
  ];
  expect(
    (await parseGpx(Buffer.from(writeText({name: 'Run', points})))).segments[0]
      .points,
  ).toEqual(points.map(({lat, lon, elevationM}) => ({lat, lon, elevationM})));
});

test('a point carries its time in UTC', () => {
  expect(
    getElementText(writeText({name: 'Run', points: [point]}), 'time'),
  ).toBe('2027-01-12T10:00:00.000Z');
});

test('writes heart rate as a Garmin extension', () => {
  expect(
    getElementText(
      writeText({name: 'Run', points: [{...point, bpm: 151.6}]}),
      'gpxtpx:hr',
    ),
  ).toBe('152');
});

test('any printable name stays text', () => {
  const name = fc.string({
    unit: fc.constantFrom(
      '<',
      '>',
      '&',
      '"',
      "'",
      ']]>',
      '</name>',
      '&amp;',
      'é',
      '🏃',
    ),
  });
  fc.assert(
    fc.property(
      name,
      text =>
        getElementText(writeText({name: text, points: [point]}), 'name') ===
        text,
    ),
    {seed: 6},
  );
});

test('drops characters that XML cannot hold', () => {
  expect(
    getElementText(
      writeText({name: 'a\u0000b\ud800c', points: [point]}),
      'name',
    ),
  ).toBe('abc');
});

test('a long track is split into bounded chunks', () => {
  const chunks = [
    ...generateGpxChunks([{name: 'Run', points: Array(10_000).fill(point)}]),
  ];
  expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(300_000);
});
