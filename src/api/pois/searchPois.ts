import type {CallableResult} from '../../../common/callables';
import type {Position} from '../../../common/schemas/position';
import type {FunctionsClient} from '../functionsClient';

export type PoiSearchResult = CallableResult<'searchPois'>['pois'][number];

/** A grid of 0.05°, about 5 km: enough to rank results, too coarse to identify a street. */
const BIAS_CELLS_PER_DEGREE = 20;

function roundToBiasGrid(angleDeg: number): number {
  return Math.round(angleDeg * BIAS_CELLS_PER_DEGREE) / BIAS_CELLS_PER_DEGREE;
}

export async function searchPois(
  client: FunctionsClient,
  query: string,
  position: Position,
): Promise<PoiSearchResult[]> {
  const biasPosition = {
    lat: roundToBiasGrid(position.lat),
    lon: roundToBiasGrid(position.lon),
  };
  const {pois} = await client.invoke('searchPois', {query, biasPosition});
  return pois;
}
