import {
  getBearingDeg,
  getManeuverType,
  wrapAngleDeg,
} from '../../../common/geometry/bearing';
import {getCumulativeDistancesM} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';
import type {Maneuver} from '../../../common/schemas/routing';
import {getSpacedIndices} from './getSpacedIndices';

const VERTEX_SPACING_M = 7;
/** Bearings are measured over this distance on each side of a vertex, which ignores jitter and wide bends. */
const BEARING_BASELINE_M = 20;
const MIN_TURN_ANGLE_DEG = 40;

interface Turn {
  distanceFromStartM: number;
  angleDeg: number;
}

function findTurningVertices(
  positions: readonly Position[],
  distancesM: Float64Array,
): Turn[] {
  const indices = getSpacedIndices(positions, VERTEX_SPACING_M);
  const offset = Math.ceil(BEARING_BASELINE_M / VERTEX_SPACING_M);

  /** The first kept vertex in `direction` that is a baseline away, or the last one within `offset`. */
  function findBaselineEnd(vertex: number, direction: 1 | -1): Position {
    let end = vertex + direction;
    while (
      Math.abs(end - vertex) < offset &&
      indices[end + direction] !== undefined &&
      Math.abs(distancesM[indices[end]] - distancesM[indices[vertex]]) <
        BEARING_BASELINE_M
    ) {
      end += direction;
    }
    return positions[indices[end]];
  }

  const lengthM = distancesM[distancesM.length - 1];
  const turns: Turn[] = [];
  for (let vertex = 1; vertex < indices.length - 1; vertex++) {
    const position = positions[indices[vertex]];
    const distanceFromStartM = distancesM[indices[vertex]];
    const angleDeg = wrapAngleDeg(
      getBearingDeg(position, findBaselineEnd(vertex, 1)) -
        getBearingDeg(findBaselineEnd(vertex, -1), position),
    );
    if (
      Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG &&
      Math.min(distanceFromStartM, lengthM - distanceFromStartM) >=
        BEARING_BASELINE_M
    ) {
      turns.push({distanceFromStartM, angleDeg});
    }
  }
  return turns;
}

/** The vertices around one corner all turn; the sharpest stands for them. */
function keepSharpestTurns(turns: Turn[]): Turn[] {
  const keptTurns: Turn[] = [];
  for (const turn of turns) {
    const previous = keptTurns[keptTurns.length - 1];
    if (
      !previous ||
      turn.distanceFromStartM - previous.distanceFromStartM > BEARING_BASELINE_M
    ) {
      keptTurns.push(turn);
    } else if (Math.abs(turn.angleDeg) > Math.abs(previous.angleDeg)) {
      keptTurns[keptTurns.length - 1] = turn;
    }
  }
  return keptTurns;
}

/** Turns of a line that has no street data, in time linear in its vertex count. */
export function detectManeuvers(
  positions: readonly Position[],
  distancesM: Float64Array = getCumulativeDistancesM(positions),
): Maneuver[] {
  return keepSharpestTurns(findTurningVertices(positions, distancesM)).map(
    ({distanceFromStartM, angleDeg}) => ({
      type: getManeuverType(angleDeg),
      distanceFromStartM,
      streetName: null,
    }),
  );
}
