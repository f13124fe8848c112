import {XcodeProject} from '@bacons/xcode';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {listNativeSources} from './nativeSources';
import {PROJECT_DIRECTORY, readPlist, readProjectFile} from './projectFiles';

const SNAPSHOT_FILE_PATH = 'modules/widget-snapshot/ios/SnapshotFile.swift';
const COMPANION_TARGET_NAMES = ['WakemileWatch', 'WakemileWidgets'];
const project = XcodeProject.open(
  path.join(PROJECT_DIRECTORY, 'ios/Wakemile.xcodeproj/project.pbxproj'),
);

const findTarget = name =>
  project.rootObject.props.targets.find(target => target.props.name === name);
const listPaths = phase =>
  phase.props.files.map(file =>
    path.relative(PROJECT_DIRECTORY, file.props.fileRef.getRealPath()),
  );
const readTargetPlist = (name, setting) =>
  readPlist(`ios/${findTarget(name).getDefaultBuildSetting(setting)}`);

test.each([
  ['Wakemile', []],
  ['WakemileWatch', listNativeSources('ios/Shared')],
  ['WakemileWidgets', [...listNativeSources('ios/Shared'), SNAPSHOT_FILE_PATH]],
])('%s compiles each of its Swift files', (name, sharedPaths) => {
  expect(listPaths(findTarget(name).getSourcesBuildPhase()).sort()).toEqual(
    [...listNativeSources(`ios/${name}`), ...sharedPaths].sort(),
  );
});

test.each([
  [
    'WakemileWatch',
    {dstSubfolderSpec: 16, dstPath: '$(CONTENTS_FOLDER_PATH)/Watch'},
  ],
  ['WakemileWidgets', {dstSubfolderSpec: 13, dstPath: ''}],
])('the app builds and embeds %s', (name, destination) => {
  const {buildPhases, dependencies} = findTarget('Wakemile').props;
  const {productReference} = findTarget(name).props;
  const embedPhase = buildPhases.find(phase =>
    phase.props.files.some(
      file => file.props.fileRef.uuid === productReference.uuid,
    ),
  );

  expect(
    dependencies.map(dependency => dependency.props.target.props.name),
  ).toContain(name);
  expect(embedPhase.props).toMatchObject(destination);
});

test.each(COMPANION_TARGET_NAMES)('the id of %s extends the app’s', name => {
  expect(
    findTarget(name).getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'),
  ).toMatch(/^app\.wakemile\.\w+$/);
});

test.each(COMPANION_TARGET_NAMES)(
  '%s bundles the fonts that it registers',
  name => {
    const fontPaths = listPaths(
      findTarget(name).getResourcesBuildPhase(),
    ).filter(
      filePath =>
        filePath.endsWith('.ttf') &&
        existsSync(path.join(PROJECT_DIRECTORY, filePath)),
    );

    expect(fontPaths.map(filePath => path.basename(filePath)).sort()).toEqual(
      readTargetPlist(name, 'INFOPLIST_FILE').UIAppFonts,
    );
  },
);

test.each(['Wakemile', 'WakemileWidgets'])(
  '%s is entitled to the app group of the snapshot',
  name => {
    const [, appGroup] = /appGroup = "(.+)"/.exec(
      readProjectFile(SNAPSHOT_FILE_PATH),
    );

    expect(
      readTargetPlist(name, 'CODE_SIGN_ENTITLEMENTS')[
        'com.apple.security.application-groups'
      ],
    ).toEqual([appGroup]);
  },
);

test('the watch app may record workouts and routes in the background', () => {
  expect(
    readTargetPlist('WakemileWatch', 'CODE_SIGN_ENTITLEMENTS')[
      'com.apple.developer.healthkit'
    ],
  ).toBe(true);
  expect(readTargetPlist('WakemileWatch', 'INFOPLIST_FILE')).toMatchObject({
    WKBackgroundModes: ['workout-processing'],
    UIBackgroundModes: expect.arrayContaining(['location']),
    NSHealthShareUsageDescription: expect.any(String),
    NSHealthUpdateUsageDescription: expect.any(String),
    NSLocationWhenInUseUsageDescription: expect.any(String),
  });
});

test('the watch app bundles its icon', () => {
  const catalogPath = listPaths(
    findTarget('WakemileWatch').getResourcesBuildPhase(),
  ).find(filePath => filePath.endsWith('.xcassets'));
  const [icon] = JSON.parse(
    readProjectFile(`${catalogPath}/AppIcon.appiconset/Contents.json`),
  ).images;

  expect(icon.platform).toBe('watchos');
  expect(
    existsSync(
      path.join(
        PROJECT_DIRECTORY,
        catalogPath,
        'AppIcon.appiconset',
        icon.filename,
      ),
    ),
  ).toBe(true);
});

test.each(listNativeSources('ios/WakemileWatch/Model'))(
  '%s imports only Foundation',
  filePath => {
    expect(readProjectFile(filePath).match(/^import .+/gm)).toEqual([
      'import Foundation',
    ]);
  },
);
