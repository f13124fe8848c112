import {buildAsciiMap, offsetPosition} from '../../../test/fixtures/asciiMap';
import {setUpTemporaryDirectories} from '../../../test/fixtures/mapRegions';
import {decodePolyline} from '../../../common/geometry/polyline';
import {snapSegment} from './snapSegment';

const createDirectory = setUpTemporaryDirectories();
const drawing = `
  A--B--C--D
  |        |
  |        |
  E--------F`;
const buildMap = options =>
  buildAsciiMap(createDirectory(), {
    drawing,
    ways: {ABCD: {}, AEFD: {}},
    ...options,
  });

function snapLetters(map, fromLetter, toLetter, sport = 'run') {
  return snapSegment(map.store, {
    from: map.positions[fromLetter],
    to: map.positions[toLetter],
    sport,
  });
}

function spellRoute(options, sport, [fromLetter, toLetter] = 'AD') {
  const map = buildMap(options);
  return map.spellPath(snapLetters(map, fromLetter, toLetter, sport));
}

describe('access', () => {
  test.each([
    ['run', {}, 'ABCD'],
    ['run', {access: 'private'}, 'AEFD'],
    ['run', {highway: 'motorway'}, 'AEFD'],
    ['run', {oneway: '-1'}, 'ABCD'],
    ['ride', {oneway: '-1'}, 'AEFD'],
    ['ride', {oneway: 'yes'}, 'ABCD'],
    ['walk', {highway: 'steps'}, 'ABCD'],
    ['ride', {highway: 'steps'}, 'AEFD'],
  ])('a %s with %j between B and C goes %s', (sport, tags, expected) => {
    expect(
      spellRoute({ways: {AB: {}, BC: tags, CD: {}, AEFD: {}}}, sport),
    ).toBe(expected);
  });

  test.each([
    ['run', {barrier: 'stile'}, 'ABCD'],
    ['ride', {barrier: 'stile'}, 'AEFD'],
    ['run', {barrier: 'gate', access: 'private'}, 'AEFD'],
  ])('a %s with %j at B goes %s', (sport, tags, expected) => {
    expect(spellRoute({nodeTags: {B: tags}}, sport)).toBe(expected);
  });

  test('a way is not joined across a missing node', () => {
    expect(spellRoute({ways: {ABxCD: {}, AEFD: {}}}, 'run')).toBe('AEFD');
  });
});

describe('ends', () => {
  const map = buildMap();
  const snapPositions = (from, to) =>
    snapSegment(map.store, {from, to, sport: 'run'});

  test('a path ends on the way nearest to a tap, without a spur to it', () => {
    const path = snapPositions(
      offsetPosition(map.positions.B, 0, 40),
      offsetPosition(map.positions.C, 0, 60),
    );
    expect([map.spellPath(path), path.distanceM]).toEqual([
      'BC',
      expect.closeTo(300, 0),
    ]);
  });

  test.each([
    [20, 70],
    [70, 20],
  ])(
    'taps at %d m and %d m along one edge are joined directly',
    (fromM, toM) => {
      const [from, to] = [fromM, toM].map(eastM =>
        offsetPosition(map.positions.B, eastM, 5),
      );
      expect(snapPositions(from, to).distanceM).toBeCloseTo(50, 0);
    },
  );

  test('a segment starts exactly where the previous one ended', () => {
    const lastPosition = decodePolyline(
      snapPositions(map.positions.A, offsetPosition(map.positions.B, 37, 21))
        .polyline,
    ).at(-1);
    expect(
      decodePolyline(snapPositions(lastPosition, map.positions.F).polyline)[0],
    ).toEqual(lastPosition);
  });

  test('two taps on one spot give a path of no length', () => {
    expect(snapLetters(map, 'B', 'B')).toMatchObject({
      distanceM: 0,
      offRoadRatio: 0,
      maneuvers: [],
    });
  });

  test('a position outside the map data is out of range', () => {
    expect(() => snapPositions(map.positions.A, {lat: 0.1, lon: 0.1})).toThrow(
      expect.objectContaining({code: 'out-of-range'}),
    );
  });
});

test('a tap beside an isolated way snaps to the network', () => {
  const isolatedDrawing = `
    A--B--C
       XY`;
  expect(
    spellRoute(
      {drawing: isolatedDrawing, ways: {ABC: {}, XY: {}}},
      'run',
      'XA',
    ),
  ).toBe('BA');
});

test('ways that nothing joins have no path', () => {
  const map = buildMap({drawing: 'A--B      C--D', ways: {AB: {}, CD: {}}});
  expect(() => snapLetters(map, 'A', 'D')).toThrow(
    expect.objectContaining({code: 'not-found'}),
  );
});

test('surface ratios are shares of the distance', () => {
  const path = snapLetters(
    buildMap({ways: {AB: {highway: 'track'}, BCD: {highway: 'cycleway'}}}),
    'A',
    'D',
  );
  expect(path).toMatchObject({
    offRoadRatio: expect.closeTo(1 / 3),
    cyclewayRatio: expect.closeTo(2 / 3),
  });
});

test.each([
  ['run', {offRoadRatio: 1, cyclewayRatio: 0}],
  ['ride', {offRoadRatio: 0, cyclewayRatio: 1}],
])('on a %s, an unpaved cycleway counts once: %j', (sport, expectedRatios) => {
  const map = buildMap({
    ways: {ABCD: {highway: 'cycleway', surface: 'gravel'}},
  });
  expect(snapLetters(map, 'A', 'D', sport)).toMatchObject(expectedRatios);
});

describe('elevation', () => {
  const getValleyElevationM = eastM => (eastM > 100 && eastM < 800 ? 0 : 50);

  test('is null without elevation data', () => {
    expect(snapLetters(buildMap(), 'A', 'D')).toMatchObject({
      elevationGainM: null,
      elevationProfileM: null,
    });
  });

  test('a constant slope gains its rise', () => {
    expect(
      snapLetters(buildMap({getElevationM: eastM => eastM / 10}), 'A', 'D')
        .elevationGainM,
    ).toBe(90);
  });

  test('the profile is evenly spaced', () => {
    const profileM = snapLetters(
      buildMap({getElevationM: eastM => eastM / 10}),
      'A',
      'D',
    ).elevationProfileM;
    expect(profileM).toEqual(
      profileM.map((_, index) =>
        expect.closeTo((90 * index) / (profileM.length - 1), 0),
      ),
    );
  });

  test('a bridge does not dip into the valley, even at a junction on it', () => {
    const ways = {AB: {bridge: 'yes', name: 'West Span'}, BCD: {bridge: 'yes'}};
    expect(
      snapLetters(
        buildMap({ways, getElevationM: getValleyElevationM}),
        'A',
        'D',
      ).elevationGainM,
    ).toBe(0);
  });
});
