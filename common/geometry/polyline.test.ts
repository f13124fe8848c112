import {encode} from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import {encodePolyline} from './polyline';

function createCoordinate(limitDeg) {
  return fc
    .integer({min: -limitDeg * 1e6, max: limitDeg * 1e6})
    .map(value => value / 1e6);
}

test('the encoding equals that of the reference library', () => {
  const position = fc.record({
    lat: createCoordinate(90),
    lon: createCoordinate(180),
  });

  fc.assert(
    fc.property(
      fc.array(position, {maxLength: 1_500, size: 'max'}),
      positions => {
        expect(encodePolyline(positions)).toBe(
          encode(
            positions.map(({lat, lon}) => [lat, lon]),
            6,
          ),
        );
      },
    ),
    {seed: 1, numRuns: 20},
  );
});
