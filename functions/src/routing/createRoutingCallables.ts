import type {CallableOptions} from 'firebase-functions/v2/https';
import {defineCallable, type Callable} from '../defineCallable';
import type {MapStore} from '../mapStore/mapStore';
import {generateLoops} from './generateLoops';
import {snapSegment} from './snapSegment';

/** A search occupies its instance's only thread, so concurrent requests would wait for each other. */
const CPU_BOUND_OPTIONS: CallableOptions = {
  memory: '512MiB',
  cpu: 1,
  concurrency: 1,
  maxInstances: 20,
  timeoutSeconds: 15,
};

export function createRoutingCallables(
  getStore: () => MapStore,
): Record<string, Callable> {
  return {
    generateLoops: defineCallable('generateLoops', CPU_BOUND_OPTIONS, request =>
      generateLoops(getStore(), request),
    ),
    snapSegment: defineCallable('snapSegment', CPU_BOUND_OPTIONS, request =>
      snapSegment(getStore(), request),
    ),
  };
}
