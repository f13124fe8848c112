import Flatbush from 'flatbush';
import minBy from 'lodash/minBy';
import {getDistanceM} from '../../../../common/geometry/distance';
import {projectLat, projectLon} from '../../../../common/geometry/tiles';
import type {Position} from '../../../../common/schemas/position';
import type {TaggedPoi} from './extractPois';

/** The typical radius of each kind of settlement, by `place` tag. */
const SETTLEMENT_RADII_M: Partial<Record<string, number>> = {
  city: 6000,
  town: 2500,
  village: 1500,
};
const CANDIDATE_COUNT = 12;
const MAX_RADIUS_MULTIPLE = 4;

/** Estimates the settlement of a position as the one that is nearest relative to its size. */
export function createLocalityFinder(
  pois: readonly TaggedPoi[],
): (position: Position) => string | null {
  const settlements = pois.flatMap(({poi, tags}) => {
    const radiusM = SETTLEMENT_RADII_M[tags.place ?? ''];
    return poi.category === 'town' && radiusM ? {...poi, radiusM} : [];
  });
  if (settlements.length === 0) {
    return () => null;
  }
  const index = new Flatbush(settlements.length);
  settlements.forEach(({position}) =>
    index.add(projectLon(position.lon), projectLat(position.lat)),
  );
  index.finish();
  return position => {
    const candidates = index
      .neighbors(
        projectLon(position.lon),
        projectLat(position.lat),
        CANDIDATE_COUNT,
      )
      .map(settlementIndex => settlements[settlementIndex])
      .map(settlement => ({
        name: settlement.name,
        radiusMultiple:
          getDistanceM(position, settlement.position) / settlement.radiusM,
      }));
    const nearest = minBy(candidates, 'radiusMultiple')!;
    return nearest.radiusMultiple <= MAX_RADIUS_MULTIPLE ? nearest.name : null;
  };
}
