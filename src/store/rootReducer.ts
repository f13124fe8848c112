import {combineSlices} from '@reduxjs/toolkit';
import {baseApi} from './baseApi';
import {clockSlice} from './clock/clockSlice';
import {connectivitySlice} from './connectivity/connectivitySlice';
import {entitlementSlice} from './entitlement/entitlementSlice';
import {healthSyncSlice} from './health/healthSyncSlice';
import {settingsSlice} from './settings/settingsSlice';

export const rootReducer = combineSlices(
  baseApi,
  clockSlice,
  connectivitySlice,
  entitlementSlice,
  healthSyncSlice,
  settingsSlice,
);
