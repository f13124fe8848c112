import {initializeApp} from 'firebase/app';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {
  createFunctionsClient,
  type FunctionsClient,
} from '../src/api/functionsClient';
import type {Connectivity} from '../src/services/system';
import {
  FIREBASE_PROJECT_ID,
  FUNCTIONS_PORT,
  LOOPBACK_HOST,
} from './serverAddresses';

/** The app's own client, connected to the Functions emulator. */
export function createEmulatorClient(
  connectivity: Connectivity,
): FunctionsClient {
  const functions = getFunctions(
    initializeApp({projectId: FIREBASE_PROJECT_ID}),
  );
  connectFunctionsEmulator(functions, LOOPBACK_HOST, FUNCTIONS_PORT);
  return createFunctionsClient(functions, connectivity);
}
