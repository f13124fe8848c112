import {buildAsciiMap} from '../../../../test/fixtures/asciiMap';
import {setUpTemporaryDirectories} from '../../../../test/fixtures/mapRegions';
import {snapSegment} from '../snapSegment';

const createDirectory = setUpTemporaryDirectories();

/** The maneuvers of the path from A to Z. */
function listManeuvers(drawing, ways, {sport = 'run', cellSizeM = 100} = {}) {
  const {store, positions} = buildAsciiMap(createDirectory(), {
    drawing,
    ways,
    cellSizeM,
  });
  return snapSegment(store, {from: positions.A, to: positions.Z, sport})
    .maneuvers;
}

const junction = `
  A--B--C
     |
     Z`;

test('a turn at a junction names the street that it enters', () => {
  expect(
    listManeuvers(junction, {
      ABC: {name: 'High Street'},
      BZ: {name: 'Mill Lane'},
    }),
  ).toEqual([
    {type: 'right', distanceFromStartM: 300, streetName: 'Mill Lane'},
  ]);
});

test('a corner without a choice has no maneuver', () => {
  expect(
    listManeuvers(junction, {
      AB: {name: 'High Street'},
      BZ: {name: 'Mill Lane'},
    }),
  ).toEqual([]);
});

test('a street that a ride may not enter is no choice', () => {
  expect(
    listManeuvers(
      junction,
      {ABZ: {}, BC: {highway: 'footway'}},
      {sport: 'ride'},
    ),
  ).toEqual([]);
});

test('going straight past a side street has no maneuver', () => {
  const drawing = `
    A--B--Z
       |
       C`;
  expect(listManeuvers(drawing, {ABZ: {}, BC: {}})).toEqual([]);
});

test('a shallow fork names the side to keep to', () => {
  const drawing = `
    A--B-------Z
               C`;
  expect(listManeuvers(drawing, {ABZ: {}, BC: {}})).toMatchObject([
    {type: 'slightLeft'},
  ]);
});

test('a short jog across a street is one maneuver', () => {
  const drawing = `
          X
          |
    A-----B
          C-----Z
          |
          Y`;
  expect(
    listManeuvers(drawing, {AB: {}, XBCY: {}, CZ: {}}, {cellSizeM: 10}),
  ).toMatchObject([{type: 'straight'}]);
});

test('a ride is told only its own exit from a roundabout', () => {
  const drawing = `
         Z
         |
         E
        / \\
    A--B   D--Y
        \\ /
         C
         |
         X`;
  const ways = {
    BCDEB: {junction: 'roundabout'},
    AB: {},
    CX: {},
    DY: {},
    EZ: {name: 'North Road'},
  };
  expect(
    listManeuvers(drawing, ways, {sport: 'ride', cellSizeM: 10}),
  ).toMatchObject([{streetName: 'North Road'}]);
});

test('an unnamed sidewalk takes the name of the street beside it', () => {
  const drawing = `
    A-----B-----C
          |
          |
          |X
          ||
          ||
          ||
          ||
          ||
          ZY`;
  const ways = {
    ABC: {},
    BZ: {highway: 'footway', footway: 'sidewalk'},
    XY: {name: 'Mill Lane'},
  };
  expect(listManeuvers(drawing, ways, {cellSizeM: 10})).toMatchObject([
    {streetName: 'Mill Lane'},
  ]);
});
