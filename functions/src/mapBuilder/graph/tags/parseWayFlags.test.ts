import {EdgeFlag, isOffRoad} from '../../../routing/graph/edgeFlags';
import {parseWayFlags} from './parseWayFlags';

const parseTags = text =>
  Object.fromEntries(text.split(' ').map(pair => pair.split('=')));
const parseFlags = text => parseWayFlags(parseTags(text));
const hasFlag = (text, flag) => (parseFlags(text) & flag) !== 0;

test.each([
  'highway=motorway',
  'highway=motorway_link foot=yes',
  'highway=trunk motorroad=yes',
  'route=ferry foot=yes',
  'highway=construction',
  'highway=constructor',
  'highway=footway indoor=yes',
  'highway=service access=private',
  'highway=track access=no',
  'highway=path sac_scale=demanding_mountain_hiking',
  'highway=path sac_scale=alpine_hiking foot=yes',
  'highway=path via_ferrata_scale=2',
])('%s is closed to every sport', text => {
  expect(parseFlags(text)).toBeNull();
});

test.each([
  ['highway=residential', true, true],
  ['highway=steps', true, false],
  ['highway=steps bicycle=yes', true, false],
  ['highway=footway', true, false],
  ['highway=footway bicycle=yes', true, true],
  ['highway=pedestrian bicycle=dismount', true, false],
  ['highway=cycleway foot=no', false, true],
  ['highway=service access=private foot=yes', true, false],
  ['highway=track access=yes vehicle=no', true, false],
  ['highway=track vehicle=no bicycle=yes', true, true],
  ['highway=track motor_vehicle=forestry', true, true],
  ['highway=secondary bicycle=use_sidepath', true, false],
  ['highway=service access=private;destination', true, true],
  ['highway=path', true, false],
  ['highway=path surface=asphalt', true, true],
  ['highway=path bicycle=designated', true, true],
  ['highway=path sac_scale=mountain_hiking bicycle=yes', true, false],
  ['highway=track mtb:scale=3', true, false],
])('%s: foot %s, bicycle %s', (text, allowsFoot, allowsBicycle) => {
  expect([
    hasFlag(text, EdgeFlag.foot),
    hasFlag(text, EdgeFlag.bicycleForward),
  ]).toEqual([allowsFoot, allowsBicycle]);
});

test.each([
  ['oneway=yes', true, false],
  ['oneway=-1', false, true],
  ['junction=roundabout', true, false],
  ['oneway=yes oneway:bicycle=no', true, true],
  ['oneway=yes cycleway=opposite_lane', true, true],
])('%s: bicycle forward %s, backward %s', (text, isForward, isBackward) => {
  const directions = [EdgeFlag.bicycleForward, EdgeFlag.bicycleBackward].map(
    flag => hasFlag(`highway=residential ${text}`, flag),
  );
  expect(directions).toEqual([isForward, isBackward]);
});

test.each([
  ['highway=track', true],
  ['highway=track tracktype=grade1', false],
  ['highway=path', true],
  ['highway=path surface=asphalt', false],
  ['highway=footway', false],
  ['highway=footway surface=gravel', true],
  ['highway=residential surface=gravel', false],
])('%s: off-road %s', (text, expected) => {
  expect(isOffRoad(parseFlags(text))).toBe(expected);
});

test.each([
  ['highway=cycleway', true],
  ['highway=path bicycle=designated', true],
  ['highway=tertiary cycleway:right=lane', true],
  ['highway=tertiary cycleway=no', false],
])('%s: cycleway %s', (text, expected) => {
  expect(hasFlag(text, EdgeFlag.cycleway)).toBe(expected);
});

test.each([
  ['maxspeed=80', true],
  ['maxspeed=50', false],
  ['maxspeed=80 sidewalk=both', false],
])('%s: fast traffic %s', (text, expected) => {
  expect(hasFlag(`highway=secondary ${text}`, EdgeFlag.fastTraffic)).toBe(
    expected,
  );
});

test('a speed limit in miles is converted', () => {
  expect(
    parseWayFlags({highway: 'secondary', maxspeed: '50 mph'}) &
      EdgeFlag.fastTraffic,
  ).toBe(EdgeFlag.fastTraffic);
});
