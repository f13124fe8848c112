import {graphLayer} from '../../routing/graph/graphLayer';
import type {BuildContext} from '../buildContext';
import {applyGreenAreas} from './applyGreenAreas';
import {applyNearbyStreets} from './applyNearbyStreets';
import {contractSections} from './contractSections';
import {createEdges} from './createEdges';
import {encodeGraphTiles} from './encodeGraphTiles';
import {findNearbyEdges} from './findNearbyEdges';
import {splitWays} from './splitWays';

export function buildGraphTiles(context: BuildContext): void {
  const edges = createEdges(contractSections(splitWays(context.osm)), context);
  if (edges.length === 0) {
    return;
  }
  const nearbyEdges = findNearbyEdges(edges);
  applyNearbyStreets(edges, nearbyEdges);
  applyGreenAreas(edges, context.osm);
  for (const [coordinate, tile] of encodeGraphTiles(edges, nearbyEdges)) {
    context.writeTile(graphLayer, coordinate, tile);
  }
}
