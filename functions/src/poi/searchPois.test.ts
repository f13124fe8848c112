import fc from 'fast-check';
import {
  drawOsmData,
  setUpTemporaryDirectories,
} from '../../../test/fixtures/mapRegions';
import {buildRegion} from '../mapBuilder/buildRegion';
import {buildPoiTiles} from '../mapBuilder/pois/buildPoiTiles';
import {openMapStore} from '../mapStore/mapStore';
import {MAX_RESULT_COUNT, searchPois} from './searchPois';

const NEAR = {lat: 49.4, lon: 8.7};
const FAR = {lat: 51.3, lon: 12.4};
const offset = ({lat, lon}, eastKm) => ({lat, lon: lon + eastKm / 72});
const createStreet = (name, from) => [
  {highway: 'residential', name},
  from,
  offset(from, 0.2),
];

const outputDirectory = setUpTemporaryDirectories()();
const shapesByRegion = {
  near: [
    [{place: 'city', name: 'Heidelberg'}, NEAR],
    [{place: 'village', name: 'Dossenheim'}, offset(NEAR, 7)],
    [
      {natural: 'peak', name: 'Königstuhl', 'name:en': 'King’s Seat'},
      offset(NEAR, 2),
    ],
    [{amenity: 'cafe', name: 'Königstuhl Café'}, offset(NEAR, 0.1)],
    createStreet('Hauptstraße', NEAR),
    createStreet('Hauptstraße', offset(NEAR, 0.2)),
    createStreet('Hauptstraße', offset(NEAR, 7)),
    ...Array.from({length: 20}, (_, index) =>
      createStreet(`Weg ${index}`, offset(NEAR, index / 4)),
    ),
  ],
  far: [
    [{place: 'city', name: 'Leipzig'}, FAR],
    createStreet('Hauptstraße', FAR),
  ],
};
for (const [name, shapes] of Object.entries(shapesByRegion)) {
  buildRegion({
    name,
    outputDirectory,
    osm: drawOsmData(shapes),
    steps: [{name: 'pois', buildTiles: buildPoiTiles}],
  });
}
const store = openMapStore(outputDirectory);
const search = (query, biasPosition = NEAR) =>
  searchPois(store, {query, biasPosition}).pois;

test.each([
  ['case and accents', 'KONIGSTUHL', 'Königstuhl'],
  ['a spelled-out umlaut', 'Koenigstuhl', 'Königstuhl'],
  ['ss for ß', 'hauptstrasse', 'Hauptstraße'],
  ['a prefix', 'dosse', 'Dossenheim'],
  ['a missing letter', 'Heidelbrg', 'Heidelberg'],
  ['swapped letters', 'Hiedelberg', 'Heidelberg'],
  ['word order', 'cafe konig', 'Königstuhl Café'],
  ['the English name', "king's seat", 'Königstuhl'],
])('forgives %s', (_, query, name) => {
  expect(search(query)[0].name).toBe(name);
});

test('lists a street once for each locality, nearest first', () => {
  expect(
    search('Hauptstraße', offset(NEAR, 6)).map(poi => poi.locality),
  ).toEqual(['Dossenheim', 'Heidelberg']);
});

test('a town’s name does not match everything in the town', () => {
  expect(search('Heidelberg').map(poi => poi.name)).toEqual(['Heidelberg']);
});

test('finds a distant street when the query names its town', () => {
  expect(search('Hauptstraße, Leipzig').map(poi => poi.locality)).toEqual([
    'Leipzig',
  ]);
});

test('limits the number of results', () => {
  expect(search('weg')).toHaveLength(MAX_RESULT_COUNT);
});

test.each(['?!', 'zzzzzz', '__proto__'])('finds nothing for %s', query => {
  expect(search(query)).toEqual([]);
});

test('no match outside the map data is out of range', () => {
  expect(() => search('Hauptstraße', {lat: -41, lon: 175})).toThrow(
    expect.objectContaining({code: 'out-of-range'}),
  );
});

test('answers any text', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 100}),
      query => search(query).length <= MAX_RESULT_COUNT,
    ),
    {seed: 1},
  );
});

test('finds a city from any position', () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({min: -90, max: 90}),
    lon: fc.integer({min: -180, max: 180}),
  });
  fc.assert(
    fc.property(
      positionArbitrary,
      position => search('Leipzig', position)[0].category === 'town',
    ),
    {seed: 1},
  );
});
