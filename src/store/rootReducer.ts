import {combineSlices} from '@reduxjs/toolkit';
import {baseApi} from './baseApi';
import {clockSlice} from './clock/clockSlice';
import {connectivitySlice} from './connectivity/connectivitySlice';
import {entitlementSlice} from './entitlement/entitlementSlice';
import {guidanceSlice} from './guidance/guidanceSlice';
import {routeDraftSlice} from './routeDraft/routeDraftSlice';
import {healthSyncSlice} from './health/healthSyncSlice';
import {settingsSlice} from './settings/settingsSlice';

export const rootReducer = combineSlices(
  baseApi,
  clockSlice,
  connectivitySlice,
  entitlementSlice,
  guidanceSlice,
  healthSyncSlice,
  routeDraftSlice,
  settingsSlice,
);
