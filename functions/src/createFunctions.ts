import {warn as logWarning} from 'firebase-functions/logger';
import {defineCallable, type Callable} from './defineCallable';

export interface FunctionDependencies {
  mapDataDirectory: string;
}

export function createFunctions(
  _dependencies: FunctionDependencies,
): Record<string, Callable> {
  return {
    reportDiagnostics: defineCallable(
      'reportDiagnostics',
      {memory: '256MiB', maxInstances: 2},
      record => {
        logWarning('Client diagnostic', record);
        return null;
      },
    ),
  };
}
