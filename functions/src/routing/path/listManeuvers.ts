import {
  getManeuverType,
  wrapAngleDeg,
} from '../../../../common/geometry/bearing';
import type {Maneuver} from '../../../../common/schemas/routing';
import {EdgeFlag, getRoadClass, isStreet, RoadClass} from '../graph/edgeFlags';
import {BEARING_UNITS_PER_TURN} from '../graph/graphLayer';
import {
  getArcTail,
  getEdge,
  getEdgeName,
  getReverseArc,
  listOutgoingArcs,
  type RoadGraph,
} from '../graph/roadGraph';
import {getBearingChange} from '../search/arcCosts';

/** Below this angle, a route continues without an instruction unless another way competes with it. */
const MIN_TURN_ANGLE_DEG = 45;
/** A way competes with the route unless it bends away by at least this much more. */
const COMPETING_MARGIN_DEG = 25;
/** A street that keeps its name needs no instruction up to this angle, where only minor ways leave it. */
const MAX_STREET_BEND_DEG = 70;
const SLIGHT_TURN_ANGLE_DEG = 30;
/** Turns this close together, as at a crossing, are one maneuver. */
const MERGE_DISTANCE_M = 20;

interface Turn {
  distanceFromStartM: number;
  firstArcIndex: number;
  lastArcIndex: number;
  angleDeg: number;
}

function getTurnAngleDeg(
  graph: RoadGraph,
  fromArc: number,
  toArc: number,
): number {
  return wrapAngleDeg(
    (getBearingChange(graph, fromArc, toArc) * 360) / BEARING_UNITS_PER_TURN,
  );
}

function isRoundabout(graph: RoadGraph, arc: number): boolean {
  return (graph.edgeFlags[getEdge(arc)] & EdgeFlag.roundabout) !== 0;
}

/** The other ways that someone who arrives on `fromArc` could take by mistake. */
function listAlternativeArcs(
  graph: RoadGraph,
  fromArc: number,
  toArc: number,
): number[] {
  const getClass = (arc: number): RoadClass =>
    getRoadClass(graph.edgeFlags[getEdge(arc)]);
  const staysOnStreets = [fromArc, toArc].every(arc =>
    isStreet(graph.edgeFlags[getEdge(arc)]),
  );
  const name = getEdgeName(graph, getEdge(fromArc));
  const followsStreet =
    staysOnStreets &&
    name !== null &&
    name === getEdgeName(graph, getEdge(toArc)) &&
    Math.abs(getTurnAngleDeg(graph, fromArc, toArc)) <= MAX_STREET_BEND_DEG;
  return listOutgoingArcs(graph, getArcTail(graph, toArc)).filter(
    arc =>
      arc !== toArc &&
      arc !== getReverseArc(fromArc) &&
      graph.isArcOpen[arc] &&
      !(followsStreet && !isStreet(graph.edgeFlags[getEdge(arc)])) &&
      !(staysOnStreets && getClass(arc) === RoadClass.service),
  );
}

/** The angle to announce between two consecutive arcs, or null where the way on is obvious. */
function getAnnouncedAngleDeg(
  graph: RoadGraph,
  fromArc: number,
  toArc: number,
): number | null {
  if (toArc === getReverseArc(fromArc)) {
    return 180;
  }
  const angleDeg = getTurnAngleDeg(graph, fromArc, toArc);
  if (isRoundabout(graph, fromArc)) {
    // The exits that the route passes go unannounced, so the one that it takes never does.
    return isRoundabout(graph, toArc)
      ? null
      : Math.sign(angleDeg) *
          Math.max(SLIGHT_TURN_ANGLE_DEG, Math.abs(angleDeg));
  }
  const alternativeAnglesDeg = listAlternativeArcs(graph, fromArc, toArc).map(
    arc => getTurnAngleDeg(graph, fromArc, arc),
  );
  if (Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG) {
    return alternativeAnglesDeg.length > 0 ? angleDeg : null;
  }
  const competingAnglesDeg = alternativeAnglesDeg.filter(
    otherDeg => Math.abs(otherDeg) < Math.abs(angleDeg) + COMPETING_MARGIN_DEG,
  );
  if (competingAnglesDeg.length === 0) {
    return null;
  }
  // At a fork, the instruction names the side of the other branches, whatever the route's own angle.
  const hasBranchOnLeft = competingAnglesDeg.some(
    otherDeg => otherDeg < angleDeg,
  );
  const hasBranchOnRight = competingAnglesDeg.some(
    otherDeg => otherDeg >= angleDeg,
  );
  return (
    (Number(hasBranchOnLeft) - Number(hasBranchOnRight)) * SLIGHT_TURN_ANGLE_DEG
  );
}

function getFirstName(
  graph: RoadGraph,
  arcs: readonly number[],
  arcOffsetsM: readonly number[],
  arcIndex: number,
): string | null {
  let name: string | null = null;
  for (
    let index = arcIndex;
    name === null &&
    arcOffsetsM[index] - arcOffsetsM[arcIndex] < MERGE_DISTANCE_M;
    index++
  ) {
    name = getEdgeName(graph, getEdge(arcs[index]));
  }
  return name;
}

/** `arcOffsetsM` holds the distance along the path at which each arc begins. */
export function listManeuvers(
  graph: RoadGraph,
  arcs: readonly number[],
  arcOffsetsM: readonly number[],
): Maneuver[] {
  const turns: Turn[] = [];
  for (let index = 1; index < arcs.length; index++) {
    const angleDeg = getAnnouncedAngleDeg(graph, arcs[index - 1], arcs[index]);
    if (angleDeg === null) {
      continue;
    }
    const previous = turns.at(-1);
    if (
      previous &&
      arcOffsetsM[index] - previous.distanceFromStartM < MERGE_DISTANCE_M
    ) {
      previous.lastArcIndex = index;
      previous.angleDeg = getTurnAngleDeg(
        graph,
        arcs[previous.firstArcIndex - 1],
        arcs[index],
      );
    } else {
      turns.push({
        distanceFromStartM: arcOffsetsM[index],
        firstArcIndex: index,
        lastArcIndex: index,
        angleDeg,
      });
    }
  }
  return turns.map(({angleDeg, distanceFromStartM, lastArcIndex}) => ({
    type: getManeuverType(angleDeg),
    distanceFromStartM: Math.round(distanceFromStartM),
    streetName: getFirstName(graph, arcs, arcOffsetsM, lastArcIndex),
  }));
}
