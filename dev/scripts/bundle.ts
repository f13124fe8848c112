import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const DEVELOPMENT_SOURCE =
  /^(dev|test|bench)\/|\.test\.tsx?$|node_modules\/(react-native-web|sql\.js)\//;

const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const relativePaths = sources.map(source =>
    source.replace(process.cwd(), '').replace(/^\//, ''),
  );
  if (!relativePaths.includes('src/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list src/App.tsx`);
  }
  const developmentPaths = relativePaths.filter(source =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources: ${developmentPaths.join(', ')}`,
    );
  }
}

function bundlePlatform(platform: string): void {
  const pathStem = path.join(OUTPUT_DIRECTORY, platform);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      `${pathStem}.js`,
      '--sourcemap-output',
      `${pathStem}.js.map`,
      '--assets-dest',
      `${pathStem}-assets`,
    ],
    {
      stdio: 'inherit',
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
  assertNoDevelopmentSources(`${pathStem}.js.map`);
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-out', `${pathStem}.hbc`, `${pathStem}.js`],
    {stdio: 'inherit'},
  );
  console.log(
    `${pathStem}.hbc: ${(statSync(`${pathStem}.hbc`).size / 1e6).toFixed(1)} MB`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach(bundlePlatform);
