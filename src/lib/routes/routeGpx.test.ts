import {
  createPositions,
  createTestPath,
  createTestRoute,
} from '../../../test/createTestRoute';
import {createGpxTrack, getGpxFileName} from './routeGpx';

test('each point takes its elevation from the profile', () => {
  const route = createTestRoute(
    createTestPath(createPositions([0, 0], [250, 0], [1000, 0]), {
      elevationProfileM: [100, 200, 150],
    }),
  );

  expect(
    createGpxTrack(route).points.map(point => Math.round(point.elevationM)),
  ).toEqual([100, 150, 150]);
});

test.each([
  ['Königstuhl, 10 km', 'Königstuhl-10-km.gpx'],
  ['../notes/a', 'notes-a.gpx'],
  ['???', 'route.gpx'],
])('the route %j is shared as %s', (routeName, expectedFileName) => {
  expect(getGpxFileName(routeName)).toBe(expectedFileName);
});
