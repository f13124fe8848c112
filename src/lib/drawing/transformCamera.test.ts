import {panCamera, zoomCamera} from './transformCamera';

// At zoom 2 the world is 1,024 points wide, so 256 points are 90 degrees.
const camera = {center: {lat: 0, lon: 0}, zoom: 2};

test('a drag to the right moves the camera west', () => {
  expect(panCamera(camera, {x: 256, y: 0}).center.lon).toBeCloseTo(-90);
});

test('a drag down on a map with east upward moves the camera east', () => {
  expect(
    panCamera({...camera, headingDeg: 90}, {x: 0, y: 256}).center.lon,
  ).toBeCloseTo(90);
});

test('a pinch keeps the point between the fingers in place', () => {
  expect(zoomCamera(camera, 2, {x: 256, y: 0})).toMatchObject({
    zoom: 3,
    center: {lon: expect.closeTo(45)},
  });
});
