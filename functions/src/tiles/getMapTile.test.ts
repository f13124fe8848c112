import uniq from 'lodash/uniq';
import {getTileAt} from '../../../common/geometry/tiles';
import {
  decodeTerrainElevationsM,
  drawOsmData,
  listVectorProperties,
  setUpTemporaryDirectories,
} from '../../../test/fixtures/mapRegions';
import {buildRegion} from '../mapBuilder/buildRegion';
import {openMapStore} from '../mapStore/mapStore';
import {getMapTile} from './getMapTile';

const WEST = {lat: 49.41, lon: 8.66};
const EAST = {lat: 49.41, lon: 8.69};
const FLAT = {lat: 51.3, lon: 12.4};
const createWay = (tags, {lat, lon}) => [
  tags,
  {lat, lon},
  {lat: lat + 0.003, lon: lon + 0.003},
];

const outputDirectory = setUpTemporaryDirectories()();
const createSampler = (centerLon, elevationM) => (_, lon) =>
  Math.abs(lon - centerLon) < 0.01 ? elevationM : null;
buildRegion({
  name: 'west',
  outputDirectory,
  osm: drawOsmData([
    createWay({highway: 'residential', name: 'Mill Lane'}, WEST),
  ]),
  sampleElevation: createSampler(WEST.lon, -3.5),
});
buildRegion({
  name: 'east',
  outputDirectory,
  osm: drawOsmData([createWay({highway: 'path'}, EAST)]),
  sampleElevation: createSampler(EAST.lon, 2911),
});
buildRegion({
  name: 'flat',
  outputDirectory,
  osm: drawOsmData([createWay({highway: 'path'}, FLAT)]),
});
const store = openMapStore(outputDirectory);
const getTileData = (layer, position, zoom) =>
  getMapTile(store, {layer, tile: getTileAt(position, zoom)}).dataBase64;

test('streets have names at the maximum zoom', () => {
  expect(listVectorProperties(getTileData('vector', WEST, 14), 'road')).toEqual(
    [{class: 'street', name: 'Mill Lane'}],
  );
});

test('a vector tile on a border holds the streets of both regions', () => {
  expect(listVectorProperties(getTileData('vector', WEST, 12), 'road')).toEqual(
    [{class: 'path'}, {class: 'street'}],
  );
});

test('minor streets are absent at a low zoom', () => {
  expect(getTileData('vector', WEST, 9)).toBe('');
});

test('a terrain tile on a border holds the elevations of both regions, and no gaps', () => {
  expect(
    uniq(decodeTerrainElevationsM(getTileData('terrain', WEST, 12))),
  ).toEqual([-3.5, 2911]);
});

test('a region without elevation has no terrain', () => {
  expect(() => getTileData('terrain', FLAT, 12)).toThrow(
    expect.objectContaining({code: 'not-found'}),
  );
});

test.each(['terrain', 'vector'])(
  'a %s tile outside every region is out of range',
  layer => {
    expect(() => getTileData(layer, {lat: 0, lon: 0}, 12)).toThrow(
      expect.objectContaining({code: 'out-of-range'}),
    );
  },
);
