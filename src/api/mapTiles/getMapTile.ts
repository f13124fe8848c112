import type {CallableRequest} from '../../../common/callables';
import type {FunctionsClient} from '../functionsClient';

/** Resolves to the encoded tile in Base64. */
export async function getMapTile(
  client: FunctionsClient,
  request: CallableRequest<'getMapTile'>,
): Promise<string> {
  const {dataBase64} = await client.invoke('getMapTile', request);
  return dataBase64;
}
