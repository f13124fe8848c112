import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import sortBy from 'lodash/sortBy';
import {getDistanceM} from '../../../common/geometry/distance';
import type {PointOfInterest} from '../../../common/schemas/pois';
import type {Position} from '../../../common/schemas/position';
import type {LocalDate} from '../../models/localDate';
import {mapInChunks} from '../async/mapInChunks';
import type {PastTrack} from '../loops/pastTracks';

/** A track visits a point of interest by passing within this distance of it. */
export const POI_VISIT_RADIUS_M = 60;
export const NEARBY_POI_RADIUS_M = 10_000;

export interface PoiVisit {
  poi: PointOfInterest;
  firstVisitDate: LocalDate;
  /** Workouts that passed it; several passes in one workout count once. */
  visitCount: number;
}

export interface NearbyPoi {
  poi: PointOfInterest;
  distanceM: number;
}

function createPoiIndex(pois: readonly PointOfInterest[]): Flatbush {
  const poiIndex = new Flatbush(pois.length);
  pois.forEach(({position}) => poiIndex.add(position.lon, position.lat));
  poiIndex.finish();
  return poiIndex;
}

function findPassedPois(
  {positions}: PastTrack,
  pois: readonly PointOfInterest[],
  poiIndex: Flatbush,
): Set<PointOfInterest> {
  const ruler = new CheapRuler(positions[0].lat, 'meters');
  const lonPadding = POI_VISIT_RADIUS_M / ruler.kx;
  const latPadding = POI_VISIT_RADIUS_M / ruler.ky;
  const passedPois = new Set<PointOfInterest>();
  for (let index = 1; index < positions.length; index++) {
    const from = positions[index - 1];
    const to = positions[index];
    const matchIndexes = poiIndex.search(
      Math.min(from.lon, to.lon) - lonPadding,
      Math.min(from.lat, to.lat) - latPadding,
      Math.max(from.lon, to.lon) + lonPadding,
      Math.max(from.lat, to.lat) + latPadding,
    );
    for (const matchIndex of matchIndexes) {
      const {lat, lon} = pois[matchIndex].position;
      if (
        ruler.pointToSegmentDistance(
          [lon, lat],
          [from.lon, from.lat],
          [to.lon, to.lat],
        ) <= POI_VISIT_RADIUS_M
      ) {
        passedPois.add(pois[matchIndex]);
      }
    }
  }
  return passedPois;
}

/** The points that `tracks` have passed, the latest discovery first. */
export async function findPoiVisits(
  tracks: readonly PastTrack[],
  pois: readonly PointOfInterest[],
): Promise<PoiVisit[]> {
  if (pois.length === 0) {
    return [];
  }
  const poiIndex = createPoiIndex(pois);
  const orderedTracks = sortBy(tracks, track => track.workout.startMs);
  const passedPoisByTrack = await mapInChunks(orderedTracks, track =>
    findPassedPois(track, pois, poiIndex),
  );
  const visitsByPoi = new Map<PointOfInterest, PoiVisit>();
  passedPoisByTrack.forEach((passedPois, trackIndex) => {
    for (const poi of passedPois) {
      const visit = visitsByPoi.get(poi) ?? {
        poi,
        firstVisitDate: orderedTracks[trackIndex].workout.date,
        visitCount: 0,
      };
      visit.visitCount++;
      visitsByPoi.set(poi, visit);
    }
  });
  return [...visitsByPoi.values()].reverse();
}

/** Nearest first. */
export function sortPoisByDistance(
  pois: readonly PointOfInterest[],
  position: Position,
): NearbyPoi[] {
  return sortBy(
    pois.map(poi => ({poi, distanceM: getDistanceM(position, poi.position)})),
    'distanceM',
  );
}

/** The points within `NEARBY_POI_RADIUS_M` of `position`, nearest first. */
export function findNearbyPois(
  pois: readonly PointOfInterest[],
  position: Position,
): NearbyPoi[] {
  return sortPoisByDistance(pois, position).filter(
    ({distanceM}) => distanceM <= NEARBY_POI_RADIUS_M,
  );
}
