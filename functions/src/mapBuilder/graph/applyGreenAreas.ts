import Flatbush from 'flatbush';
import {getBounds} from '../../../../common/geometry/bounds';
import type {Position} from '../../../../common/schemas/position';
import {EdgeFlag} from '../../routing/graph/edgeFlags';
import {listAreas} from '../osm/areas';
import type {OsmData, OsmTags} from '../osm/osmData';
import type {BuilderEdge} from './createEdges';
import {listPartCenters} from './findNearbyEdges';

/** Scanlines about 11 m apart. */
const ROWS_PER_DEGREE = 10_000;

function isGreenArea({
  leisure = '',
  landuse = '',
  natural = '',
}: OsmTags): boolean {
  return (
    /^(park|nature_reserve|recreation_ground|common)$/.test(leisure) ||
    /^(forest|meadow|vineyard|orchard|village_green|recreation_ground)$/.test(
      landuse,
    ) ||
    /^(wood|heath|grassland|scrub|beach)$/.test(natural)
  );
}

/** The longitudes at which the rings cross each scanline, so that a point test does not visit every vertex. */
function listCrossingsByRow(
  rings: readonly Position[][],
): Map<number, number[]> {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of rings) {
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length];
      const [fromRow, toRow] = [
        from.lat * ROWS_PER_DEGREE,
        to.lat * ROWS_PER_DEGREE,
      ];
      for (
        let row = Math.ceil(Math.min(fromRow, toRow));
        row < Math.max(fromRow, toRow);
        row++
      ) {
        const crossings = crossingsByRow.get(row) ?? [];
        crossings.push(
          from.lon +
            ((to.lon - from.lon) * (row - fromRow)) / (toRow - fromRow),
        );
        crossingsByRow.set(row, crossings);
      }
    });
  }
  return crossingsByRow;
}

/** Flags the edges whose middle lies in a park, a wood or similar ground. `edges` must not be empty. */
export function applyGreenAreas(edges: BuilderEdge[], osm: OsmData): void {
  const midpoints = edges
    .map(listPartCenters)
    .map(centers => centers[centers.length / 2]);
  const spatialIndex = new Flatbush(edges.length);
  midpoints.forEach(({lat, lon}) => spatialIndex.add(lon, lat));
  spatialIndex.finish();

  for (const rings of [...listAreas(osm, isGreenArea)].flatMap(
    area => area.polygons,
  )) {
    const {west, south, east, north} = getBounds(rings.flat());
    const crossingsByRow = listCrossingsByRow(rings);
    for (const edgeIndex of spatialIndex.search(west, south, east, north)) {
      const {lat, lon} = midpoints[edgeIndex];
      const crossings =
        crossingsByRow.get(Math.round(lat * ROWS_PER_DEGREE)) ?? [];
      if (crossings.filter(crossingLon => crossingLon < lon).length % 2 === 1) {
        edges[edgeIndex].flags |= EdgeFlag.green;
      }
    }
  }
}
