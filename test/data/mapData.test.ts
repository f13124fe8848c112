import path from 'node:path';
import {getTileAt, projectLat, projectLon} from '../../common/geometry/tiles';
import {TERRAIN_TILE_SIZE} from '../../common/schemas/mapTiles';
import {buildRegion} from '../../functions/src/mapBuilder/buildRegion';
import {BUILD_STEPS} from '../../functions/src/mapBuilder/buildSteps';
import {openElevationDirectory} from '../../functions/src/mapBuilder/elevation/elevationSampler';
import {readOsmFile} from '../../functions/src/mapBuilder/osm/readOsmFile';
import {openMapStore} from '../../functions/src/mapStore/mapStore';
import {listPois} from '../../functions/src/poi/listPois';
import {searchPois} from '../../functions/src/poi/searchPois';
import {getMapTile} from '../../functions/src/tiles/getMapTile';
import {
  decodeTerrainElevationsM,
  listVectorProperties,
  setUpTemporaryDirectories,
} from '../fixtures/mapRegions';
import {getDataPath} from './dataDirectory';

const KOENIGSTUHL = {lat: 49.398, lon: 8.7261};
const HEIDELBERG = {lat: 49.4106, lon: 8.6947};
const ANDORRA_LA_VELLA = {lat: 42.5069, lon: 1.5212};
const outputDirectory = path.join(setUpTemporaryDirectories()(), 'maps');
let store;

beforeAll(async () => {
  const sampleElevation = openElevationDirectory(getDataPath('maps/elevation'));
  const steps = BUILD_STEPS.filter(step => step.name !== 'routing graph');
  for (const name of ['heidelberg', 'andorra']) {
    buildRegion({
      name,
      outputDirectory,
      sampleElevation,
      steps,
      osm: await readOsmFile(getDataPath('maps', `${name}.osm.pbf`)),
    });
  }
  store = openMapStore(outputDirectory);
});

const getTileData = (layer, position) =>
  getMapTile(store, {layer, tile: getTileAt(position, 12)}).dataBase64;

test('the served terrain has Königstuhl’s summit within 15 m of 568 m', () => {
  const [column, row] = [
    projectLon(KOENIGSTUHL.lon),
    projectLat(KOENIGSTUHL.lat),
  ].map(
    value =>
      Math.floor(value * 2 ** 12 * TERRAIN_TILE_SIZE) % TERRAIN_TILE_SIZE,
  );
  const elevationM = decodeTerrainElevationsM(
    getTileData('terrain', KOENIGSTUHL),
  )[row * TERRAIN_TILE_SIZE + column];
  expect(Math.abs(elevationM - 568)).toBeLessThanOrEqual(15);
});

test('voids leave no pit in Andorra', () => {
  expect(
    Math.min(
      ...decodeTerrainElevationsM(getTileData('terrain', ANDORRA_LA_VELLA)),
    ),
  ).toBeGreaterThan(800);
});

test('the flyover’s zoom has woods and paths', () => {
  const dataBase64 = getTileData('vector', HEIDELBERG);
  expect(
    ['landcover', 'road'].flatMap(layerName =>
      listVectorProperties(dataBase64, layerName),
    ),
  ).toEqual(expect.arrayContaining([{class: 'wood'}, {class: 'path'}]));
});

test.each([
  ['konigstuhl', HEIDELBERG, {name: 'Königstuhl'}],
  ['hauptstrasse', HEIDELBERG, {name: 'Hauptstraße', locality: 'Heidelberg'}],
  ['Philosophenwge', HEIDELBERG, {name: 'Philosophenweg'}],
  [
    'sant julia',
    ANDORRA_LA_VELLA,
    {name: 'Sant Julià de Lòria', category: 'town'},
  ],
  ['Heidelberg', ANDORRA_LA_VELLA, {name: 'Heidelberg', category: 'town'}],
])('finds %s', (query, biasPosition, expectedPoi) => {
  expect(searchPois(store, {query, biasPosition}).pois[0]).toMatchObject(
    expectedPoi,
  );
});

test('Heidelberg’s castle is a notable landmark', () => {
  const {pois} = listPois(store, {
    tile: getTileAt(HEIDELBERG, 9),
    categories: ['landmark'],
  });
  expect(pois).toContainEqual(
    expect.objectContaining({
      name: expect.stringMatching(/Heidelberger Schloss|Schloss Heidelberg/),
      isNotable: true,
    }),
  );
});
