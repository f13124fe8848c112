import {createAsciiOsmData} from '../../../../test/fixtures/asciiMap';
import {contractSections} from './contractSections';
import {splitWays} from './splitWays';

function listChainLengths(ways) {
  const drawing = `
    A-B-C-D
        |
        E`;
  const chains = contractSections(
    splitWays(createAsciiOsmData({drawing, ways})),
  );
  return chains.map(chain => chain.nodeIndexes.length - 1).sort();
}

test('ways that continue each other become one chain, whatever their direction', () => {
  expect(listChainLengths({AB: {}, CB: {}, CD: {}})).toEqual([3]);
});

test('a junction ends a chain', () => {
  expect(listChainLengths({ABCD: {}, CE: {}})).toEqual([1, 1, 2]);
});

test('a junction with an unusable way does not end a chain', () => {
  expect(listChainLengths({ABCD: {}, CE: {access: 'private'}})).toEqual([3]);
});

test('a change of name ends a chain', () => {
  expect(
    listChainLengths({AB: {name: 'High Street'}, BCD: {name: 'Mill Lane'}}),
  ).toEqual([1, 2]);
});

test('opposing one-way streets stay apart', () => {
  expect(listChainLengths({AB: {oneway: 'yes'}, DCB: {oneway: 'yes'}})).toEqual(
    [1, 2],
  );
});

test('a way is split at a missing node', () => {
  expect(listChainLengths({ABxCD: {}})).toEqual([1, 1]);
});
