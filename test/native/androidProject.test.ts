import {readdirSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY, readProjectFile, readXml} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

const listElements = (parent, tagName) => [
  ...parent.getElementsByTagName(tagName),
];
const findElement = (tagName, name) =>
  listElements(manifest, tagName).find(
    element => element.getAttribute('android:name') === name,
  );
const listIncludedPaths = rules =>
  listElements(rules, 'include').map(
    rule => `${rule.getAttribute('domain')}:${rule.getAttribute('path')}`,
  );

test.each([
  [
    'activity',
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android:name',
  ],
  [
    'activity-alias',
    'android.intent.action.VIEW_PERMISSION_USAGE',
    'android:targetActivity',
  ],
])(
  'an exported %s answers %s with the rationale',
  (tagName, action, classAttribute) => {
    const component = findElement('action', action).parentNode.parentNode;
    expect([
      component.tagName,
      component.getAttribute('android:exported'),
      component.getAttribute(classAttribute),
    ]).toEqual([tagName, 'true', '.PermissionsRationaleActivity']);
    expect(
      readProjectFile(
        `${MAIN_DIRECTORY}/java/app/wakemile/PermissionsRationaleActivity.kt`,
      ),
    ).toContain('class PermissionsRationaleActivity');
  },
);

test('backups and device transfer include the user’s data and nothing else', () => {
  const [application] = listElements(manifest, 'application');
  const readRules = attribute =>
    readXml(
      `${MAIN_DIRECTORY}/res/${application.getAttribute(attribute).slice(1)}.xml`,
    );
  const extractionRules = readRules('android:dataExtractionRules');
  const ruleSets = [
    readRules('android:fullBackupContent'),
    ...listElements(extractionRules, 'cloud-backup'),
    ...listElements(extractionRules, 'device-transfer'),
  ];
  expect(ruleSets.map(listIncludedPaths)).toEqual(
    Array(3).fill([
      'file:user',
      'database:RKStorage',
      'database:RKStorage-wal',
    ]),
  );
});

test('the foreground service has the location type and its permission', () => {
  expect(
    findElement('service', 'app.notifee.core.ForegroundService').getAttribute(
      'android:foregroundServiceType',
    ),
  ).toBe('location');
  expect(
    findElement(
      'uses-permission',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
    ),
  ).toBeDefined();
});

test('every content provider of the widget library is removed', () => {
  const providers = listElements(
    readXml(
      'node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml',
    ),
    'provider',
  );

  expect(
    providers.map(provider =>
      findElement(
        'provider',
        `com.reactnativeandroidwidget${provider.getAttribute('android:name')}`,
      )?.getAttribute('tools:node'),
    ),
  ).toEqual(['remove']);
});

test.each(['TIME_SET', 'TIMEZONE_CHANGED'])(
  'each widget receives %s, which can change the local date',
  actionName => {
    const actionNames = listElements(manifest, 'action').map(action =>
      action.getAttribute('android:name'),
    );

    expect(
      actionNames.filter(
        name => name === `android.intent.action.${actionName}`,
      ),
    ).toHaveLength(3);
  },
);

test('the app opens wakemile links', () => {
  expect(
    listElements(findElement('activity', '.MainActivity'), 'data').map(data =>
      data.getAttribute('android:scheme'),
    ),
  ).toContain('wakemile');
});

test('the Google Maps key comes from the uncommitted settings', () => {
  expect(
    findElement('meta-data', 'com.google.android.geo.API_KEY').getAttribute(
      'android:value',
    ),
  ).toBe('${googleMapsApiKey}');
  expect(readProjectFile('android/app/build.gradle')).toContain(
    'googleMapsApiKey = readSetting("GOOGLE_MAPS_ANDROID_API_KEY")',
  );
  expect(readProjectFile('.env.example')).toMatch(
    /^GOOGLE_MAPS_ANDROID_API_KEY=$/m,
  );
});

test('every resource that the XML files refer to is defined', () => {
  const resourcePaths = readdirSync(
    path.join(PROJECT_DIRECTORY, MAIN_DIRECTORY, 'res'),
    {recursive: true},
  ).filter(filePath => filePath.includes('.'));
  const documents = [
    manifest,
    ...resourcePaths
      .filter(filePath => filePath.endsWith('.xml'))
      .map(filePath => readXml(`${MAIN_DIRECTORY}/res/${filePath}`)),
  ];
  const definitions = [
    ...resourcePaths.map(
      filePath =>
        `@${path.dirname(filePath).split('-')[0]}/${path.parse(filePath).name}`,
    ),
    ...documents.flatMap(document =>
      ['color', 'string', 'style'].flatMap(tagName =>
        listElements(document, tagName).map(
          element => `@${tagName}/${element.getAttribute('name')}`,
        ),
      ),
    ),
  ];
  const references = documents
    .join('')
    .match(/@(color|string|style|drawable|mipmap|layout|xml)\/[\w.]+/g);
  const isFromAppCompat = reference => /\/abc_|AppCompat/.test(reference);
  expect(
    references.filter(
      reference =>
        !definitions.includes(reference) && !isFromAppCompat(reference),
    ),
  ).toEqual([]);
});
