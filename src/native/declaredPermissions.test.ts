import {Platform} from 'react-native';
import {FakeClock, FakeKeyValueStorage} from '../../test/fakes/fakeSystem';
import {healthConnectStore} from '../../test/native/fakeHealthConnect';
import {readProjectFile} from '../../test/native/projectFiles';
import {HEALTH_RECORD_TYPES} from '../models/healthRecords';
import {createHealthConnectSource} from './health/healthConnect/createHealthConnectSource';
import {LOCATION_PERMISSIONS} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-health-connect', () =>
  require('../../test/native/fakeHealthConnect').createHealthConnectModule(),
);

const HEALTH_PERMISSIONS = {
  BackgroundAccessPermission: 'READ_HEALTH_DATA_IN_BACKGROUND',
  BloodPressure: 'READ_BLOOD_PRESSURE',
  Distance: 'READ_DISTANCE',
  ExerciseSession: 'READ_EXERCISE',
  HeartRate: 'READ_HEART_RATE',
  HeartRateVariabilityRmssd: 'READ_HEART_RATE_VARIABILITY',
  ReadHealthDataHistory: 'READ_HEALTH_DATA_HISTORY',
  RestingHeartRate: 'READ_RESTING_HEART_RATE',
  SleepSession: 'READ_SLEEP',
  Steps: 'READ_STEPS',
};
const IOS_PERMISSION_HANDLERS = {
  'ios.permission.LOCATION_WHEN_IN_USE': 'LocationWhenInUse',
};

if (Platform.OS === 'android') {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const declaredPermissions = [
    ...manifest.matchAll(/<uses-permission android:name="([^"]+)"\/>/g),
  ].map(match => match[1]);

  test.each([...LOCATION_PERMISSIONS, 'android.permission.POST_NOTIFICATIONS'])(
    'the manifest declares %s',
    permission => {
      expect(declaredPermissions).toContain(permission);
    },
  );

  test('the manifest declares exactly the health permissions that the code requests', async () => {
    await createHealthConnectSource(
      new FakeClock(0),
      new FakeKeyValueStorage(),
    ).requestAccess(HEALTH_RECORD_TYPES);
    // The route dialog, not `requestAccess`, grants READ_EXERCISE_ROUTES.
    const expectedNames = [
      ...[...healthConnectStore.grants].map(grant => HEALTH_PERMISSIONS[grant]),
      'READ_EXERCISE_ROUTES',
    ];
    expect(
      declaredPermissions.filter(name => name.includes('.health.')).sort(),
    ).toEqual(
      expectedNames.map(name => `android.permission.health.${name}`).sort(),
    );
  });
} else {
  const handlers = LOCATION_PERMISSIONS.map(
    permission => IOS_PERMISSION_HANDLERS[permission],
  );

  test.each([...handlers, 'Notifications'])(
    'the Podfile compiles the %s handler',
    handler => {
      expect(readProjectFile('ios/Podfile')).toMatch(
        new RegExp(`^setup_permissions\\(.*'${handler}'`, 'm'),
      );
    },
  );

  test.each(handlers)('Info.plist explains %s', handler => {
    expect(readProjectFile('ios/Wakemile/Info.plist')).toMatch(
      new RegExp(`<key>NS${handler}UsageDescription</key>\\s*<string>Wakemile`),
    );
  });
}
