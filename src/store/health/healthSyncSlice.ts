import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {HealthStoreAvailability} from '../../services/healthSource';

/** `denied` means that no record type is readable. */
export type HealthStoreState =
  HealthStoreAvailability | 'denied' | 'notRequested';

export interface HealthSyncState {
  status: 'idle' | 'syncing' | 'succeeded' | 'failed';
  storeState: HealthStoreState;
  /** 0 to 1 while history is being imported; otherwise null. */
  importProgress: number | null;
  /** Records with impossible values, over all syncs. */
  skippedRecordCount: number;
}

export interface HealthSyncResult {
  storeState: HealthStoreState;
  skippedRecordCount: number;
  isFirstImport: boolean;
  /** Workouts that arrived as changes; never those of a history import. */
  addedWorkoutIds: string[];
}

const initialState: HealthSyncState = {
  status: 'idle',
  storeState: 'available',
  importProgress: null,
  skippedRecordCount: 0,
};

export const healthSyncSlice = createSlice({
  name: 'healthSync',
  initialState,
  reducers: {
    healthSyncStarted(state) {
      state.status = 'syncing';
    },
    healthImportProgressed(state, action: PayloadAction<number>) {
      state.importProgress = action.payload;
    },
    healthSyncSucceeded(state, action: PayloadAction<HealthSyncResult>) {
      state.status = 'succeeded';
      state.storeState = action.payload.storeState;
      state.skippedRecordCount = action.payload.skippedRecordCount;
      state.importProgress = null;
    },
    healthDataErased: () => initialState,
    healthSyncFailed(state) {
      state.status = 'failed';
      state.importProgress = null;
    },
  },
});

export const {
  healthDataErased,
  healthSyncStarted,
  healthImportProgressed,
  healthSyncSucceeded,
  healthSyncFailed,
} = healthSyncSlice.actions;
