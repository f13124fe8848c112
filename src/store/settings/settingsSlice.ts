import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {defineStoredValue} from '../../db/storedValue';
import {
  createDefaultSettings,
  settingsSchema,
  type Settings,
} from '../../models/settings';
import type {AppThunk, RootState} from '../storeTypes';

export const storedSettings = defineStoredValue('settings', 1, settingsSchema);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('metric'),
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
    settingsSaveFailed: (_, action: PayloadAction<Settings>) => action.payload,
  },
});

export const {settingsChanged, settingsSaveFailed} = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;

/** Applies `changes` at once. If the write fails, restores the earlier settings and resolves to false. */
export function updateSettings(
  changes: Partial<Settings>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {services}) => {
    const previousSettings = getState().settings;
    dispatch(settingsChanged(changes));
    try {
      await storedSettings.write(services.keyValueStorage, getState().settings);
      return true;
    } catch (error) {
      services.crashReporter.record(error, 'updateSettings');
      dispatch(settingsSaveFailed(previousSettings));
      return false;
    }
  };
}
