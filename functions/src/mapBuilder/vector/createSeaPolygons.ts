import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {getBounds, type Bounds} from '../../../../common/geometry/bounds';
import type {Position} from '../../../../common/schemas/position';
import {groupRings, listPresentNodes, type Ring} from '../osm/areas';
import {isClosedChain, joinChains} from '../osm/joinChains';
import {getNodePosition, type OsmData} from '../osm/osmData';

const SIDE_COUNT = 4;

/** A point on the frame. `offset` runs clockwise from the north-west corner, 1 for each side. */
interface FramePoint {
  position: Position;
  offset: number;
}

function projectOntoFrame(
  {lat, lon}: Position,
  {west, south, east, north}: Bounds,
): FramePoint {
  const eastRatio = (lon - west) / (east - west);
  const northRatio = (lat - south) / (north - south);
  const projections = [
    {position: {lat: north, lon}, offset: eastRatio},
    {position: {lat, lon: east}, offset: 2 - northRatio},
    {position: {lat: south, lon}, offset: 3 - eastRatio},
    {position: {lat, lon: west}, offset: 3 + northRatio},
  ];
  return minBy(projections, ({position}) =>
    Math.hypot(position.lat - lat, position.lon - lon),
  )!;
}

function listCorners({west, south, east, north}: Bounds): FramePoint[] {
  const positions = [
    {lat: north, lon: west},
    {lat: north, lon: east},
    {lat: south, lon: east},
    {lat: south, lon: west},
  ];
  return positions.map((position, offset) => ({position, offset}));
}

/** The sea lies to the right of a coastline, so its ring follows the frame clockwise from each line's end to the next line's start. */
function closeAlongFrame(lines: Position[][], frame: Bounds): Ring[] {
  const coasts = lines.map(line => ({
    line,
    start: projectOntoFrame(line[0], frame),
    end: projectOntoFrame(line[line.length - 1], frame),
  }));
  const remainingCoasts = new Set(coasts);
  const rings: Ring[] = [];
  for (let coast of remainingCoasts) {
    const parts: Position[][] = [];
    while (remainingCoasts.delete(coast)) {
      const {start, line, end} = coast;
      const getGap = (point: FramePoint): number =>
        (point.offset - end.offset + SIDE_COUNT) % SIDE_COUNT;
      const next = minBy(coasts, candidate => getGap(candidate.start))!;
      const corners = sortBy(listCorners(frame), getGap).filter(
        corner => getGap(corner) < getGap(next.start),
      );
      parts.push(
        [start.position],
        line,
        [end, ...corners].map(point => point.position),
      );
      coast = next;
    }
    rings.push([...parts.flat(), parts[0][0]]);
  }
  return rings;
}

/** OpenStreetMap has no sea polygon, only coastlines, which an extract cuts open. Islands become holes. */
export function createSeaPolygons(
  {nodes, ways}: OsmData,
  bounds: Bounds,
): Ring[][] {
  const chains = ways
    .filter(way => way.tags.natural === 'coastline')
    .map(listPresentNodes)
    .filter(chain => chain.length >= 2);
  if (chains.length === 0) {
    return [];
  }
  const [islands, lines] = partition(
    joinChains(chains, true),
    isClosedChain,
  ).map(group =>
    group.map(chain =>
      chain.map(nodeIndex => getNodePosition(nodes, nodeIndex)),
    ),
  );
  const frame = getBounds([
    ...listCorners(bounds).map(corner => corner.position),
    ...lines.flat(),
    ...islands.flat(),
  ]);
  const frameRing = listCorners(frame).map(corner => corner.position);
  return groupRings(
    lines.length > 0
      ? closeAlongFrame(lines, frame)
      : [[...frameRing, frameRing[0]]],
    islands,
  );
}
