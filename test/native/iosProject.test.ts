import {PBXNativeTarget, XcodeProject} from '@bacons/xcode';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  PROJECT_DIRECTORY,
  readPlist,
  readProjectFile,
  readXml,
} from './projectFiles';

const info = readPlist('ios/Wakemile/Info.plist');
const project = XcodeProject.open(
  path.join(PROJECT_DIRECTORY, 'ios/Wakemile.xcodeproj/project.pbxproj'),
);
const appTarget = project.rootObject.props.targets.find(
  target => target.props.name === 'Wakemile',
) as PBXNativeTarget;
const resourcePaths = appTarget
  .getResourcesBuildPhase()
  .props.files.map(file => file.props.fileRef.props.path);

test('the app has its name, id and URL scheme', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Wakemile',
    CFBundleURLTypes: [{CFBundleURLSchemes: ['wakemile']}],
  });
  expect(appTarget.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
    'app.wakemile',
  );
});

test('HealthKit has its entitlements and usage description', () => {
  expect(appTarget.getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS')).toBe(
    'Wakemile/Wakemile.entitlements',
  );
  expect(readPlist('ios/Wakemile/Wakemile.entitlements')).toMatchObject({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  });
  expect(info.NSHealthShareUsageDescription).toMatch(/^Wakemile reads/);
});

test('each background mode that the code uses is declared', () => {
  expect(info.UIBackgroundModes).toEqual(
    expect.arrayContaining(['audio', 'location', 'processing']),
  );
});

test('the background task has the identifier that the library registers', () => {
  const [, identifier] = /BackgroundWorkerIdentifier = "(.+)"/.exec(
    readProjectFile(
      'node_modules/expo-background-task/ios/BackgroundTaskConstants.swift',
    ),
  );
  expect(info.BGTaskSchedulerPermittedIdentifiers).toContain(identifier);
});

test('the scene manifest names a class that the app defines', () => {
  const [{UISceneDelegateClassName}] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.replace(
    '$(PRODUCT_MODULE_NAME).',
    '',
  );
  expect(readProjectFile('ios/Wakemile/AppDelegate.swift')).toContain(
    `class ${className}: ExpoAppSceneDelegate`,
  );
});

test('settings and drafts stay in the backup', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('every resource of the app target exists', () => {
  expect(
    resourcePaths.filter(
      resourcePath =>
        !existsSync(path.join(PROJECT_DIRECTORY, 'ios', resourcePath)),
    ),
  ).toEqual([]);
});

test('every font is bundled and registered', () => {
  const fontNames = readdirSync(
    path.join(PROJECT_DIRECTORY, 'src/assets/fonts'),
  ).filter(name => name.endsWith('.ttf'));
  expect(info.UIAppFonts).toEqual(fontNames);
  expect(
    resourcePaths.map(resourcePath => path.basename(resourcePath)),
  ).toEqual(expect.arrayContaining(fontNames));
});

test('the privacy manifest is bundled, and declares no tracking and no health data', () => {
  const manifest = readPlist('ios/Wakemile/PrivacyInfo.xcprivacy');
  expect(resourcePaths).toContain('Wakemile/PrivacyInfo.xcprivacy');
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(JSON.stringify(manifest.NSPrivacyCollectedDataTypes)).not.toMatch(
    /Health|Fitness/,
  );
});

test('the icon is a 1024-pixel PNG without the alpha channel that the App Store refuses', () => {
  const png = readFileSync(
    path.join(
      PROJECT_DIRECTORY,
      'ios/Wakemile/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );
  const RGB_COLOR_TYPE = 2;
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png[25],
  }).toEqual({width: 1024, height: 1024, colorType: RGB_COLOR_TYPE});
});

test('the launch screen’s images are in the asset catalog', () => {
  const imageSets = [
    ...readXml('ios/Wakemile/SplashScreen.storyboard').getElementsByTagName(
      'imageView',
    ),
  ].map(view => `${view.getAttribute('image')}.imageset`);
  expect(imageSets).not.toEqual([]);
  expect(
    readdirSync(path.join(PROJECT_DIRECTORY, 'ios/Wakemile/Images.xcassets')),
  ).toEqual(expect.arrayContaining(imageSets));
});

test('Google Maps is linked, with a key from the uncommitted settings', () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "pod 'react-native-maps/Google'",
  );
  expect(info.GMSApiKey).toBe('$(GOOGLE_MAPS_IOS_API_KEY)');
  expect(readProjectFile('.env.example')).toMatch(
    /^GOOGLE_MAPS_IOS_API_KEY=$/m,
  );
});
