import execa from 'execa';
import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY, readProjectFile} from './projectFiles';

const TIMEOUT_MS = 120_000;
const dependencyNames = Object.keys(
  JSON.parse(readProjectFile('package.json')).dependencies,
).filter(name => name !== 'react-native');

/** Packages that ship a project for the other phone but have no use there. */
const SINGLE_PLATFORM_PACKAGES = {
  '@kingstinct/react-native-healthkit': 'ios',
  'react-native-android-widget': 'android',
  'react-native-health-connect': 'android',
};

const readManifest = name =>
  JSON.parse(readProjectFile(`node_modules/${name}/package.json`));

function hasNativeCode(name, platform) {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const fileNames = readdirSync(directory);
  if (platform === 'android') {
    return ['build.gradle', 'build.gradle.kts'].some(fileName =>
      existsSync(path.join(directory, 'android', fileName)),
    );
  }
  return [
    ...fileNames,
    ...(fileNames.includes('ios')
      ? readdirSync(path.join(directory, 'ios'))
      : []),
  ].some(fileName => fileName.endsWith('.podspec'));
}

function listLocalModules(platform) {
  return readdirSync(path.join(PROJECT_DIRECTORY, 'modules')).filter(name =>
    existsSync(path.join(PROJECT_DIRECTORY, 'modules', name, platform)),
  );
}

async function runNode(script, ...args) {
  return (
    await execa('node', [`node_modules/${script}`, ...args], {
      cwd: PROJECT_DIRECTORY,
    })
  ).stdout;
}

test.each([
  ['ios', 'apple'],
  ['android', 'android'],
])(
  'autolinking resolves every native dependency and local module on %s',
  async (platform, expoPlatform) => {
    const runAutolinking = async (command, target) =>
      JSON.parse(
        await runNode(
          'expo/bin/autolinking',
          command,
          '--json',
          '--platform',
          target,
        ),
      );
    const {dependencies} = await runAutolinking(
      'react-native-config',
      platform,
    );
    const {modules} = await runAutolinking('resolve', expoPlatform);
    const linkedNames = [
      ...Object.keys(dependencies),
      ...modules.map(module => module.packageName),
    ];
    const nativeNames = dependencyNames.filter(
      name =>
        hasNativeCode(name, platform) &&
        (SINGLE_PLATFORM_PACKAGES[name] ?? platform) === platform,
    );

    expect(nativeNames).toContain('@op-engineering/op-sqlite');
    expect(
      [...nativeNames, ...listLocalModules(platform)].filter(
        name => !linkedNames.includes(name),
      ),
    ).toEqual([]);
  },
  TIMEOUT_MS,
);

test(
  'codegen processes the spec of every library, for both phones',
  async () => {
    const outputDirectory = mkdtempSync(
      path.join(tmpdir(), 'wakemile-codegen-'),
    );
    const specNames = dependencyNames
      .flatMap(name => readManifest(name).codegenConfig ?? [])
      .filter(config => !config.includesGeneratedCode)
      .map(config => config.name);
    try {
      const log = await runNode(
        'react-native/scripts/generate-codegen-artifacts.js',
        '--path',
        '.',
        '--targetPlatform',
        'all',
        '--outputPath',
        outputDirectory,
      );
      const expectedLines = specNames.flatMap(name => [
        `Generating Native Code for ${name} - ios`,
        `Generating Native Code for ${name} - android`,
      ]);
      expect(specNames).toContain('rnscreens');
      expect(expectedLines.filter(line => !log.includes(line))).toEqual([]);
    } finally {
      rmSync(outputDirectory, {recursive: true});
    }
  },
  TIMEOUT_MS,
);

test.each([
  ['react-native-tts/android/build.gradle', 'jcenter()'],
  ['react-native-tts/ios/TextToSpeech/TextToSpeech.m', 'BOOL *'],
  [
    'react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
    'setImageViewUri',
  ],
])('the installed %s is patched to be free of %s', (filePath, text) => {
  expect(readProjectFile(`node_modules/${filePath}`)).not.toContain(text);
});
