import {ACCESS_FLAGS, BICYCLE_FLAGS} from '../../../routing/graph/edgeFlags';
import {parseBarrier} from './parseBarrier';

test.each([
  {barrier: 'bollard'},
  {barrier: 'gate'},
  {barrier: 'kissing_gate', bicycle: 'yes'},
  {barrier: 'fence', access: 'yes'},
  {highway: 'crossing'},
])('%j blocks nothing', tags => {
  expect(parseBarrier(tags)).toBe(0);
});

test.each([
  {barrier: 'stile'},
  {barrier: 'stile', access: 'yes'},
  {barrier: 'gate', access: 'private', foot: 'yes'},
  {highway: 'elevator'},
])('%j blocks bicycles only', tags => {
  expect(parseBarrier(tags)).toBe(BICYCLE_FLAGS);
});

test.each([
  {barrier: 'wall'},
  {barrier: 'gate', access: 'private'},
  {barrier: 'gate', locked: 'yes'},
])('%j blocks every sport', tags => {
  expect(parseBarrier(tags)).toBe(ACCESS_FLAGS);
});
