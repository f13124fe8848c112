import {getDistanceM} from '../../../common/geometry/distance';
import {decodePolyline} from '../../../common/geometry/polyline';
import {buildAsciiMap, offsetPosition} from '../../../test/fixtures/asciiMap';
import {setUpTemporaryDirectories} from '../../../test/fixtures/mapRegions';
import {generateLoops} from './generateLoops';

const createDirectory = setUpTemporaryDirectories();
const buildMap = options => buildAsciiMap(createDirectory(), options);

/** The best loop from S. */
function findBestLoop(map, targetDistanceM, request = {}) {
  return generateLoops(map.store, {
    start: map.positions.S,
    sport: 'run',
    targetDistanceM,
    ...request,
  }).candidates[0];
}

/** The letters of the best loop from S, sorted, as its direction is arbitrary. */
function listVisitedLetters(options, targetDistanceM, request) {
  const map = buildMap(options);
  return [
    ...new Set(map.spellPath(findBestLoop(map, targetDistanceM, request))),
  ]
    .sort()
    .join('');
}

describe('with one block of 2 km on each side of the start', () => {
  const drawing = `
    A----S----C
    |    |    |
    |    |    |
    V    |    W
    |    |    |
    B----T----D`;
  const WEST_LETTERS = 'ABSTV';
  const EAST_LETTERS = 'CDSTW';
  const createWays = (westTags, eastTags) => ({
    SAVBT: westTags,
    SCWDT: eastTags,
    ST: {},
  });

  test.each([
    [{highway: 'primary'}, {}, EAST_LETTERS],
    [{}, {highway: 'primary'}, WEST_LETTERS],
    [{tunnel: 'yes'}, {}, EAST_LETTERS],
  ])(
    'a run between %j and %j takes the quieter block',
    (westTags, eastTags, expected) => {
      expect(
        listVisitedLetters(
          {drawing, ways: createWays(westTags, eastTags)},
          2_000,
        ),
      ).toBe(expected);
    },
  );

  test.each([
    [eastM => Math.max(0, 500 - eastM) / 10, EAST_LETTERS],
    [eastM => Math.max(0, eastM - 500) / 10, WEST_LETTERS],
  ])('a run takes the flatter block (%#)', (getElevationM, expected) => {
    expect(
      listVisitedLetters(
        {drawing, ways: createWays({}, {}), getElevationM},
        2_000,
      ),
    ).toBe(expected);
  });

  test('a ride takes the block with a cycleway', () => {
    expect(
      listVisitedLetters(
        {drawing, ways: createWays({}, {highway: 'cycleway'})},
        2_000,
        {sport: 'ride'},
      ),
    ).toBe(EAST_LETTERS);
  });

  test('a longer target goes around both blocks', () => {
    expect(listVisitedLetters({drawing, ways: createWays({}, {})}, 3_000)).toBe(
      'ABCDSTVW',
    );
  });

  test.each([
    ['yes', 'SAVBTS'],
    ['-1', 'STBVAS'],
  ])('a ride follows oneway=%s', (oneway, expected) => {
    const map = buildMap({drawing, ways: {SAVBT: {oneway}, ST: {}}});
    expect(map.spellPath(findBestLoop(map, 2_000, {sport: 'ride'}))).toBe(
      expected,
    );
  });

  test('a viewpoint loop accepts the busier block and says where the viewpoint is', () => {
    const map = buildMap({
      drawing,
      ways: createWays({highway: 'primary', oneway: 'yes'}, {}),
      nodeTags: {V: {tourism: 'viewpoint'}},
    });
    const loop = findBestLoop(map, 2_000, {
      sport: 'ride',
      options: {includeViewpoint: true},
    });
    expect(loop.pois).toMatchObject([
      {category: 'viewpoint', distanceFromStartM: 800},
    ]);
  });

  test('a Sights loop accepts the busier block to pass three landmarks', () => {
    const nodeTags = Object.fromEntries(
      [...'AVB'].map(letter => [
        letter,
        {
          tourism: 'museum',
          name: `Museum ${letter}`,
          wikidata: `Q${letter.charCodeAt(0)}`,
        },
      ]),
    );
    const options = {
      drawing,
      ways: createWays({highway: 'primary'}, {}),
      nodeTags,
    };
    expect(
      listVisitedLetters(options, 2_000, {options: {includeLandmarks: true}}),
    ).toBe(WEST_LETTERS);
  });

  test('an option that no loop satisfies still gives the ordinary loops', () => {
    const options = {drawing, ways: createWays({highway: 'primary'}, {})};
    expect(
      listVisitedLetters(options, 2_000, {
        options: {includeLandmarks: true, includeViewpoint: true},
      }),
    ).toBe(EAST_LETTERS);
  });

  describe('from 50 m beside a path', () => {
    const map = buildMap({drawing, ways: createWays({}, {})});
    const start = offsetPosition(map.positions.V, 50, 0);
    const loop = findBestLoop(map, 2_000, {start});

    test('the line starts and ends at the requested position', () => {
      const line = decodePolyline(loop.polyline);
      expect(
        [line[0], line.at(-1)].map(end => getDistanceM(end, start)),
      ).toEqual([expect.closeTo(0, 0), expect.closeTo(0, 0)]);
    });

    test('both connectors count in the length', () => {
      expect(loop.distanceM).toBeCloseTo(2_100, 0);
    });
  });
});

test('a spur is not used to reach the exact target', () => {
  const drawing = `
    S----A
    |    |
    |    |
    |    |
    |    |
    C----BX`;
  expect(listVisitedLetters({drawing, ways: {SABCS: {}, BX: {}}}, 2_200)).toBe(
    'ABCS',
  );
});

test('a spur that ends in a small ring is not used either', () => {
  const drawing = `
    S---------A
    |         |
${'    |         |\n'.repeat(8)}    C---------BW
               XY`;
  const options = {drawing, ways: {SABCS: {}, BW: {}, WXYW: {}}};
  expect(listVisitedLetters(options, 4_430)).toBe('ABCS');
});

test('a viewpoint at the end of a spur is visited with a U-turn', () => {
  const drawing = `
    S----A
    |    |
    |    |
    |    |
    |    |
    C----BX`;
  const map = buildMap({
    drawing,
    ways: {SABCS: {}, BX: {}},
    nodeTags: {X: {tourism: 'viewpoint'}},
  });
  const {maneuvers} = findBestLoop(map, 2_200, {
    options: {includeViewpoint: true},
  });
  expect(maneuvers).toContainEqual(
    expect.objectContaining({type: 'uTurn', distanceFromStartM: 1_100}),
  );
});

test('a circuit is preferred to going up one sidewalk and down the other', () => {
  const drawing = `
    A${'-'.repeat(14)}S${'-'.repeat(28)}X
    |${' '.repeat(14)}T${'-'.repeat(28)}Y
    ${'|              |\n    '.repeat(13)}B${'-'.repeat(14)}C`;
  const ways = {
    SXYT: {highway: 'footway'},
    ST: {},
    SABCT: {highway: 'secondary'},
  };
  expect(listVisitedLetters({drawing, ways, cellSizeM: 20}, 1_200)).toBe(
    'ABCST',
  );
});

describe('where the network has no circuit', () => {
  test('a dead-end start shares its stem', () => {
    const drawing = `
      S----A--B
           |  |
           |  |
           D--C`;
    const map = buildMap({drawing, ways: {SA: {}, ABCDA: {}}});
    expect(map.spellPath(findBestLoop(map, 2_200))).toMatch(/^SA(BCD|DCB)AS$/);
  });

  const road = buildMap({drawing: 'S---------A', ways: {SA: {}}});

  test.each(['SA', 'AS'])(
    'an out-and-back on way %s turns at half the target',
    letters => {
      const map = buildMap({drawing: 'S---------A', ways: {[letters]: {}}});
      expect(findBestLoop(map, 1_500)).toMatchObject({
        distanceM: expect.closeTo(1_500, 0),
        maneuvers: [{type: 'uTurn', distanceFromStartM: 750}],
      });
    },
  );

  test('an out-and-back may turn early at the end of the road, within tolerance', () => {
    expect(findBestLoop(road, 2_150).distanceM).toBeCloseTo(2_000, 0);
  });

  test('a road that is too short has no loop', () => {
    expect(() => findBestLoop(road, 2_300)).toThrow(
      expect.objectContaining({code: 'not-found'}),
    );
  });

  test('a one-way road has no ride', () => {
    const map = buildMap({drawing: 'S---------A', ways: {SA: {oneway: 'yes'}}});
    expect(() => findBestLoop(map, 1_500, {sport: 'ride'})).toThrow(
      expect.objectContaining({code: 'not-found'}),
    );
  });
});

describe('the start', () => {
  const drawing = `
    A---------B
    |SX       |
    |         |
    |         |
    |    M    |
    |         |
    |         |
    |         |
    D---------C`;
  const map = buildMap({drawing, ways: {ABCDA: {}, SX: {}}});

  test('joins the network when the nearest way is isolated', () => {
    expect(map.spellPath(findBestLoop(map, 3_800))).toMatch(/^S[ABCD]{4}S$/);
  });

  test('has no loop beyond 300 m from every path', () => {
    expect(() => findBestLoop(map, 4_400, {start: map.positions.M})).toThrow(
      expect.objectContaining({code: 'not-found'}),
    );
  });

  test('is out of range outside the map data', () => {
    expect(() =>
      findBestLoop(map, 3_800, {start: {lat: 30, lon: -40}}),
    ).toThrow(expect.objectContaining({code: 'out-of-range'}));
  });
});
