import {createPositions, createTestPath} from '../../../test/createTestRoute';
import {createDrawnPath} from './createDrawnPath';
import {getDraftLegs} from './routeDraft';

const [start, corner, bend, end] = createPositions(
  [0, 0],
  [99, 0],
  [99, 50],
  [198, 50],
);
const createSnapped = (positions, overrides) => ({
  type: 'snapped',
  from: positions[0],
  to: positions.at(-1),
  path: createTestPath(positions, overrides),
});
const joinSegments = (...segments) =>
  createDrawnPath(getDraftLegs({sport: 'run', start, segments}));

test('keeps street maneuvers and adds the turn at a join', () => {
  const maneuvers = [
    {type: 'right', distanceFromStartM: 50, streetName: 'Mill Lane'},
  ];
  expect(
    joinSegments(
      createSnapped([start, corner]),
      createSnapped([corner, bend, end], {maneuvers}),
    ).maneuvers,
  ).toEqual([
    {type: 'left', distanceFromStartM: expect.closeTo(99, 0), streetName: null},
    {
      type: 'right',
      distanceFromStartM: expect.closeTo(149, 0),
      streetName: 'Mill Lane',
    },
  ]);
});

test('adds no turn at a bend that the street data passes over', () => {
  expect(joinSegments(createSnapped([start, corner, bend])).maneuvers).toEqual(
    [],
  );
});

test('weights the surface share by distance', () => {
  expect(
    joinSegments(
      createSnapped([start, corner]),
      createSnapped([corner, bend], {offRoadRatio: 1}),
    ).offRoadRatio,
  ).toBeCloseTo(1 / 3, 1);
});

test('joins the elevation of snapped segments', () => {
  const path = joinSegments(
    createSnapped([start, corner], {
      elevationGainM: 10,
      elevationProfileM: [100, 110],
    }),
    createSnapped([corner, bend], {
      elevationGainM: 5,
      elevationProfileM: [110, 115],
    }),
  );
  expect(path).toMatchObject({
    elevationGainM: 15,
    elevationProfileM: [100, 102.5, 105, 107.5, 110, 112.5, 115],
  });
});

describe('a short straight segment between snapped segments', () => {
  const path = joinSegments(
    createSnapped([start, corner], {
      elevationGainM: 10,
      elevationProfileM: [100, 110],
    }),
    {type: 'straight', from: corner, to: bend},
    createSnapped([bend, end], {
      elevationGainM: 5,
      elevationProfileM: [114, 119],
    }),
  );

  test('adds its net rise to the elevation gain', () => {
    expect(path.elevationGainM).toBe(19);
  });

  test('is a steady slope in the elevation profile', () => {
    expect(path.elevationProfileM.slice(4, 7)).toEqual([110, 112, 114]);
  });
});

test('a long straight segment makes elevation and surface unknown', () => {
  const path = joinSegments(
    createSnapped([start, corner], {
      elevationGainM: 10,
      elevationProfileM: [100, 110],
    }),
    {type: 'straight', from: corner, to: bend},
  );
  expect(path).toMatchObject({
    elevationGainM: null,
    elevationProfileM: null,
    offRoadRatio: null,
  });
});
