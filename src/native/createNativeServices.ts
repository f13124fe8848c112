import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Services} from '../services/services';
import {createBilling} from './billing/createBilling';
import {NativeDatePicker} from './components/NativeDatePicker';
import {NativeGradient} from './components/NativeGradient';
import {NativeWebView} from './components/NativeWebView';
import {
  createCrashReporter,
  type QueuedCrashReporter,
} from './createCrashReporter';
import {createFirebaseClient} from './createFirebaseClient';
import {createNotifications, localOnlyPushChannel} from './createNotifications';
import {files} from './files';
import {createHealthSource} from './health/healthStore';
import {createLocationProvider} from './location/createLocationProvider';
import {NativeMapView} from './map/NativeMapView';
import {permissions} from './permissions';
import {createSpeech} from './speech/createSpeech';
import {sqlDriver} from './sqlDriver';
import {createConnectivity, readDeviceInfo, systemClock} from './system';
import {watch} from './watch/watch';
import {createWidgets} from './widgets/createWidgets';

/** Call once, while the entry point loads. */
export function createNativeServices(): Services & {
  crashReporter: QueuedCrashReporter;
} {
  const connectivity = createConnectivity();
  const deviceInfo = readDeviceInfo();
  const functionsClient = createFirebaseClient(
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    connectivity,
  );
  const crashReporter = createCrashReporter({
    connectivity,
    deviceInfo,
    functionsClient,
    keyValueStorage: AsyncStorage,
  });
  return {
    billing: createBilling(),
    clock: systemClock,
    connectivity,
    crashReporter,
    deviceInfo,
    files,
    functionsClient,
    healthSource: createHealthSource(systemClock, AsyncStorage),
    keyValueStorage: AsyncStorage,
    legalUrls: {
      terms: process.env.EXPO_PUBLIC_TERMS_URL,
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
    },
    location: createLocationProvider(),
    notifications: createNotifications(crashReporter),
    permissions,
    pushChannel: localOnlyPushChannel,
    speech: createSpeech(),
    sqlDriver,
    watch,
    widgets: createWidgets(systemClock),
    components: {
      DatePicker: NativeDatePicker,
      Gradient: NativeGradient,
      MapView: NativeMapView,
      WebView: NativeWebView,
    },
  };
}
