import {i18n} from '../../i18n';
import {createFormatter} from '../format/createFormatter';
import {describeAlert, describeDirection} from './describeGuidance';

const t = i18n.getFixedT(null, 'guidance');
const describeIn = (unitSystem, alert) =>
  describeAlert(
    t,
    createFormatter({unitSystem, uses24HourClock: true}),
    alert,
    {courseDeg: 0},
  );
const maneuver = {
  type: 'right',
  streetName: 'Alte Brücke',
  distanceFromStartM: 0,
};

test.each([
  ['metric', 'In 100 metres, turn right onto Alte Brücke.'],
  ['imperial', 'In 320 feet, turn right onto Alte Brücke.'],
])('spells out %s units', (unitSystem, expectedText) => {
  expect(
    describeIn(unitSystem, {type: 'maneuverAhead', maneuver, distanceM: 98}),
  ).toBe(expectedText);
});

test('joins two close turns', () => {
  expect(
    describeIn('metric', {
      type: 'maneuverNow',
      maneuver,
      followingManeuver: {...maneuver, type: 'left'},
    }),
  ).toBe('Turn right onto Alte Brücke, then turn left.');
});

test.each([
  [10, 350, 'ahead of you'],
  [0, 90, 'to your left'],
  [180, 0, 'behind you'],
  [90, null, 'to the east'],
])('bearing %d on course %s is "%s"', (bearingDeg, courseDeg, expectedText) => {
  expect(describeDirection(t, bearingDeg, courseDeg)).toBe(expectedText);
});
