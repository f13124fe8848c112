import type {GenerateLoopsRequest, Path} from '../../../common/schemas/routing';
import type {FunctionsClient} from '../functionsClient';

/** Resolves to the candidates, best first. */
export async function generateLoops(
  client: FunctionsClient,
  request: GenerateLoopsRequest,
): Promise<Path[]> {
  // A LocationFix is assignable to Position; its other fields stay on the phone.
  const start = {lat: request.start.lat, lon: request.start.lon};
  const {candidates} = await client.invoke('generateLoops', {
    ...request,
    start,
  });
  return candidates;
}
