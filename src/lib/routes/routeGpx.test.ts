import {getGpxFileName} from './routeGpx';

test.each([
  ['Königstuhl, 10 km', 'Königstuhl-10-km.gpx'],
  ['../notes/a', 'notes-a.gpx'],
  ['???', 'route.gpx'],
])('the route %j is shared as %s', (routeName, expectedFileName) => {
  expect(getGpxFileName(routeName)).toBe(expectedFileName);
});
