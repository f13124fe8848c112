import {getDistanceM} from '../../common/geometry/distance';
import {createOsmData} from '../../functions/src/mapBuilder/osm/osmCollector';
import {getNodePosition} from '../../functions/src/mapBuilder/osm/osmData';
import {SYNTHETIC_REGION_CENTER} from './center';
import {createSyntheticElements} from './createSyntheticElements';

const {nodes, ways} = createOsmData(createSyntheticElements());
const streets = ways.filter(way => way.tags.highway);

test('every street is connected to every other', () => {
  const parents = Int32Array.from(nodes.ids, (_, index) => index);
  const findRoot = index =>
    parents[index] === index
      ? index
      : (parents[index] = findRoot(parents[index]));
  for (const {nodeIndexes} of streets) {
    nodeIndexes.forEach(
      index => (parents[findRoot(index)] = findRoot(nodeIndexes[0])),
    );
  }
  expect(new Set(streets.map(way => findRoot(way.nodeIndexes[0]))).size).toBe(
    1,
  );
});

test('the centre is beside a street', () => {
  const distancesM = streets.flatMap(way =>
    Array.from(way.nodeIndexes, index =>
      getDistanceM(SYNTHETIC_REGION_CENTER, getNodePosition(nodes, index)),
    ),
  );
  expect(Math.min(...distancesM)).toBeLessThan(50);
});
