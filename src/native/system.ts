import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {nativeApplicationVersion} from 'expo-application';
import {Platform} from 'react-native';
import {uses24HourClock, usesMetricSystem} from 'react-native-localize';
import type {Clock, Connectivity, DeviceInfo} from '../services/system';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  // Subtracting from 0 avoids -0 in UTC.
  getUtcOffsetMin: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
};

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: nativeApplicationVersion ?? 'unknown',
    osName: Platform.OS,
    osVersion: String(Platform.Version),
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  };
}

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // The library would otherwise poll a Google address to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isConnected(state))),
  };
}
