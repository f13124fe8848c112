import fc from 'fast-check';
import {
  createRectangle,
  createTestPath,
  createTestPoi,
} from '../../../test/createTestRoute';
import {chooseLoopCards} from './chooseLoopCards';
import {listLoopLabels} from './loopLabels';

const RUN_LABELS = listLoopLabels('run', false);

function createCandidate(id, overlapRatio, pathOverrides = {}) {
  return {
    id,
    overlapRatio,
    positions: [],
    path: createTestPath(createRectangle(1, 1), pathOverrides),
  };
}

function getIdsByLabel(candidates, labels = RUN_LABELS) {
  return Object.fromEntries(
    chooseLoopCards(candidates, labels).cards.map(({label, id}) => [label, id]),
  );
}

test('the only off-road candidate keeps that label even if it is also the newest', () => {
  const candidates = [
    createCandidate('trail', 0, {offRoadRatio: 0.6}),
    createCandidate('street', 0.1),
    createCandidate('known', 0.8),
  ];

  expect(getIdsByLabel(candidates)).toEqual({
    familiar: 'known',
    new: 'street',
    offRoad: 'trail',
  });
});

test('overlaps of exactly 50% and 20% earn no label, so the best is a plain loop', () => {
  const {cards} = chooseLoopCards(
    [createCandidate('best', 0.5), createCandidate('second', 0.2)],
    RUN_LABELS,
  );

  expect(cards).toMatchObject([{id: 'best', label: null}]);
});

test('a ride offers a cycleway card instead of an off-road card', () => {
  const candidates = [
    createCandidate('trail', 0.3, {offRoadRatio: 0.9}),
    createCandidate('lane', 0.3, {cyclewayRatio: 0.3}),
  ];

  expect(getIdsByLabel(candidates, listLoopLabels('ride', false))).toEqual({
    cycleway: 'lane',
  });
});

test.each([
  [['a', 'b', 'c'], 'landmarks'],
  [['a', 'b', 'a'], null],
])(
  'passing the notable places %j gives the label %s',
  (poiIds, expectedLabel) => {
    const candidate = createCandidate('a', 0.3, {
      pois: poiIds.map(id => createTestPoi({id})),
    });

    expect(
      chooseLoopCards([candidate], listLoopLabels('run', true)).cards[0].label,
    ).toBe(expectedLabel);
  },
);

test('a missing card says whether its match is on another card', () => {
  const {missingCards} = chooseLoopCards(
    [createCandidate('trail', 0, {offRoadRatio: 0.6})],
    RUN_LABELS,
  );

  expect(missingCards).toEqual([
    {label: 'familiar', reason: 'noMatch'},
    {label: 'offRoad', reason: 'duplicate'},
  ]);
});

test('every candidate appears once, and each label meets its threshold', () => {
  const ratio = fc.integer({min: 0, max: 100}).map(percent => percent / 100);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(ratio, ratio), {minLength: 1, maxLength: 24}),
      ratios => {
        const candidates = ratios.map(([overlapRatio, offRoadRatio], index) =>
          createCandidate(String(index), overlapRatio, {offRoadRatio}),
        );
        const {cards, otherCards} = chooseLoopCards(candidates, RUN_LABELS);
        const meetsLabel = ({label, overlapRatio, path}) =>
          ({
            familiar: overlapRatio > 0.5,
            new: overlapRatio < 0.2,
            offRoad: path.offRoadRatio >= 0.3,
            null: cards.length === 1,
          })[label];

        expect([...cards, ...otherCards].map(({id}) => id).sort()).toEqual(
          candidates.map(({id}) => id).sort(),
        );
        expect(cards.every(meetsLabel)).toBe(true);
      },
    ),
    {seed: 1},
  );
});
