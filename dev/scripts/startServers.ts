import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {cpSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {context as createBuildContext, type BuildContext} from 'esbuild';
import waitOn from 'wait-on';
import {callableSchemas} from '../../common/callables';
import {
  FIREBASE_PROJECT_ID,
  FUNCTIONS_URL,
  PREVIEW_BUNDLE_URL,
  PREVIEW_PORT,
} from '../serverAddresses';

// The emulator does not watch a directory whose path has a dot segment.
const FUNCTIONS_DIRECTORY = 'build/emulator-functions';
const STARTUP_TIMEOUT_MS = 600_000;

export interface ServerOptions {
  mapDirectory: string;
  /** The Firestore emulator needs Java, and only tests need it. */
  includeFirestore: boolean;
  onOutput: (chunk: Buffer) => void;
}

function copyPreviewAssets(): void {
  cpSync('src/assets/fonts', 'dev/public/fonts', {recursive: true});
  cpSync(
    require.resolve('sql.js/dist/sql-wasm.wasm'),
    'dev/public/vendor/sql-wasm.wasm',
  );
}

async function watchFunctions(): Promise<BuildContext> {
  mkdirSync(FUNCTIONS_DIRECTORY, {recursive: true});
  writeFileSync(
    path.join(FUNCTIONS_DIRECTORY, 'package.json'),
    JSON.stringify({
      main: 'index.js',
      engines: {node: '20'},
      dependencies: {'firebase-functions': '*', 'firebase-admin': '*'},
    }),
  );
  const buildContext = await createBuildContext({
    entryPoints: ['dev/functions/index.ts'],
    outfile: path.join(FUNCTIONS_DIRECTORY, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-functions', 'firebase-admin'],
    logLevel: 'error',
  });
  await buildContext.rebuild();
  await buildContext.watch();
  return buildContext;
}

function waitForStatus(url: string, expectedStatus: number): Promise<void> {
  return waitOn({
    resources: [url.replace('http:', 'http-get:')],
    validateStatus: status => status === expectedStatus,
    interval: 1_000,
    simultaneous: 1,
    proxy: false,
    timeout: STARTUP_TIMEOUT_MS,
  });
}

/** A GET starts a callable's worker, which then answers 400. This keeps cold starts out of the app's timeout. */
async function waitForCallables(): Promise<void> {
  for (const name of Object.keys(callableSchemas)) {
    await waitForStatus(`${FUNCTIONS_URL}/${name}`, 400);
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (
    child.pid !== undefined &&
    child.exitCode === null &&
    child.signalCode === null
  ) {
    const exit = once(child, 'exit');
    child.kill('SIGINT');
    await exit;
  }
}

/** Starts the emulators and the preview, and resolves to the function that stops them. */
export async function startServers({
  mapDirectory,
  includeFirestore,
  onOutput,
}: ServerOptions): Promise<() => Promise<void>> {
  copyPreviewAssets();
  const buildContext = await watchFunctions();
  const emulatorNames = includeFirestore ? 'functions,firestore' : 'functions';
  const children = [
    spawn(
      'firebase',
      [
        'emulators:start',
        '--only',
        emulatorNames,
        '--project',
        FIREBASE_PROJECT_ID,
        '--config',
        'firebase.emulators.json',
      ],
      {
        env: {
          ...process.env,
          METADATA_SERVER_DETECTION: 'none',
          FUNCTIONS_DISCOVERY_TIMEOUT: '120',
          WAKEMILE_MAP_DIRECTORY: path.resolve(mapDirectory),
        },
      },
    ),
    spawn(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'start',
        '--localhost',
        '--port',
        String(PREVIEW_PORT),
      ],
      {
        env: {
          ...process.env,
          EXPO_PUBLIC_FOLDER: 'dev/public',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_NO_TYPESCRIPT_SETUP: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      },
    ),
  ];
  for (const child of children) {
    child.stdout.on('data', onOutput);
    child.stderr.on('data', onOutput);
  }

  async function stopServers(): Promise<void> {
    await Promise.all([buildContext.dispose(), ...children.map(stopProcess)]);
  }

  const earlyExits = children.map(async child => {
    const [exitCode] = await once(child, 'exit');
    throw new Error(
      `${child.spawnargs.join(' ')} exited with code ${exitCode}`,
    );
  });
  try {
    const readiness = Promise.all([
      waitForCallables(),
      waitForStatus(PREVIEW_BUNDLE_URL, 200),
    ]);
    await Promise.race([readiness, ...earlyExits]);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
