import sortBy from 'lodash/sortBy';
import {getDistanceM} from '../../../common/geometry/distance';
import type {PointOfInterest} from '../../../common/schemas/pois';
import type {Position} from '../../../common/schemas/position';

/** Keeps the server's order of names, and puts namesakes nearest first: the server knows only a coarse position. */
export function orderSearchResults<Poi extends PointOfInterest>(
  pois: readonly Poi[],
  position: Position,
): Poi[] {
  return sortBy(pois, [
    poi => pois.findIndex(({name}) => name === poi.name),
    poi => getDistanceM(position, poi.position),
  ]);
}
