import type {Path, SnapSegmentRequest} from '../../../common/schemas/routing';
import type {FunctionsClient} from '../functionsClient';

export function snapSegment(
  client: FunctionsClient,
  request: SnapSegmentRequest,
): Promise<Path> {
  return client.invoke('snapSegment', request);
}
