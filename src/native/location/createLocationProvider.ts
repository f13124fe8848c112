import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {SECOND_MS} from '../../lib/time/durations';
import type {LocationFix, LocationProvider} from '../../services/location';
import {startGuidanceService, stopGuidanceService} from './foregroundService';

const CURRENT_FIX_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15 * SECOND_MS,
  maximumAge: 10 * SECOND_MS,
};
// The library's defaults are a 100 m distance filter and, on Android, a 10 s interval.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS,
  maximumAge: 0,
};

/** Core Location reports an unknown accuracy, heading or speed as a negative number. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toLocationFix({coords, timestamp}: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: timestamp,
    accuracyM: getKnownValue(coords.accuracy) ?? Infinity,
    headingDeg: getKnownValue(coords.heading),
    speedMps: getKnownValue(coords.speed),
  };
}

function toError({code}: GeolocationError): Error {
  return new Error(`Geolocation failed with code ${code}`);
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });
  // A stop must not overtake the start that precedes it.
  let serviceOperation: Promise<void> = Promise.resolve();

  return {
    getCurrentFix: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          response => resolve(toLocationFix(response)),
          error => reject(toError(error)),
          CURRENT_FIX_OPTIONS,
        );
      }),

    watchFixes(onFix, onError, notice) {
      if (Platform.OS === 'ios') {
        // Creates the location manager; without one the library cannot enable background updates on it.
        Geolocation.requestAuthorization(undefined, error =>
          onError(toError(error)),
        );
      }
      serviceOperation = serviceOperation
        .then(() => startGuidanceService(notice))
        .catch(onError);
      const watchId = Geolocation.watchPosition(
        response => onFix(toLocationFix(response)),
        error => onError(toError(error)),
        WATCH_OPTIONS,
      );
      return () => {
        Geolocation.clearWatch(watchId);
        serviceOperation = serviceOperation
          .then(stopGuidanceService)
          .catch(onError);
      };
    },
  };
}
