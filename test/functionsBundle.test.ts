import {execFileSync} from 'node:child_process';
import {generateKeyPairSync} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createAppStoreSigner} from './fixtures/createAppStoreSigner';

const BUNDLE_PATH = './functions/build/index.js';
const LIBRARY_PATHS = {
  appStore: 'node_modules/@apple/app-store-server-library/',
  playStore: 'node_modules/@googleapis/androidpublisher/',
  firestore: 'node_modules/@google-cloud/firestore/',
};

/** Loads the bundle in a new process, awaits `expression`, and returns its value and the loaded libraries. */
function evaluateInBundle(expression, variables = {}) {
  const script = `
    const functions = require('${BUNDLE_PATH}');
    Promise.resolve(${expression}).then(value => console.log(JSON.stringify({value, paths: Object.keys(require.cache)})));`;
  const env = {METADATA_SERVER_DETECTION: 'none', ...variables};
  const {value, paths} = JSON.parse(
    execFileSync(process.execPath, ['--eval', script], {
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
  return {
    value,
    libraryNames: Object.keys(LIBRARY_PATHS).filter(name =>
      paths.some(path => path.includes(LIBRARY_PATHS[name])),
    ),
  };
}

// The receipt is malformed, so the request ends before any store is asked.
const createMalformedCall = store =>
  `functions.verifyPurchase.run({data: {store: '${store}', receipt: 'receipt'}}).catch(error => error.code)`;

function createCredentialVariables() {
  const privateKey = generateKeyPairSync('ec', {
    namedCurve: 'prime256v1',
  }).privateKey.export({type: 'pkcs8', format: 'pem'});
  return {
    APP_STORE_APP_APPLE_ID: '1',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: privateKey,
    APP_STORE_ROOT_CERTIFICATES:
      createAppStoreSigner().rootCertificate.toString('base64'),
    PLAY_STORE_CLIENT_EMAIL: 'account',
    PLAY_STORE_PRIVATE_KEY: privateKey,
  };
}

beforeAll(() => {
  execFileSync('npm', ['run', 'build', '--workspace', 'functions'], {
    stdio: 'pipe',
  });
});

test('holds no fake and no module of dev/ or test/', () => {
  const source = readFileSync(BUNDLE_PATH, 'utf8');
  const modulePaths = source.match(/^\/\/ \S+\.tsx?$/gm);

  expect(modulePaths).toContain('// src/purchases/verifyPurchase.ts');
  expect(
    modulePaths.filter(path => /\.\.\/(dev|test)\/|fake/i.test(path)),
  ).toEqual([]);
});

test('loads no store or Firestore library at start', () => {
  expect(evaluateInBundle('null').libraryNames).toEqual([]);
});

test.each(['appStore', 'playStore'])(
  'loads the library of %s for its first receipt',
  store => {
    expect(
      evaluateInBundle(createMalformedCall(store), createCredentialVariables()),
    ).toEqual({value: 'invalid-argument', libraryNames: [store]});
  },
);

test('is unavailable without credentials', () => {
  expect(evaluateInBundle(createMalformedCall('appStore')).value).toBe(
    'unavailable',
  );
});
