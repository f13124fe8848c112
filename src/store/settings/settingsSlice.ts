import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {defineStoredValue} from '../../db/storedValue';
import {
  createDefaultSettings,
  settingsSchema,
  type Settings,
} from '../../models/settings';
import type {KeyValueStorage} from '../../services/storage';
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
  },
});

export const {settingsChanged} = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;

/** The last queued write of each storage, resolving to the settings that the storage then holds. */
const pendingWrites = new WeakMap<KeyValueStorage, Promise<Settings>>();

/**
 * Applies `changes` at once. If the write fails, undoes them and resolves to false.
 * Writes queue, so that one failure neither undoes nor leaks into another change.
 */
export function updateSettings(
  changes: Partial<Settings>,
): AppThunk<Promise<boolean>> {
  return async (
    dispatch,
    getState,
    {services: {keyValueStorage, crashReporter}},
  ) => {
    let isSaved = false;

    async function writeChanges(savedSettings: Settings): Promise<Settings> {
      const settings = {...savedSettings, ...changes};
      try {
        await storedSettings.write(keyValueStorage, settings);
        isSaved = true;
        return settings;
      } catch (error) {
        crashReporter.record(error, 'updateSettings');
        return savedSettings;
      }
    }

    const previousWrite =
      pendingWrites.get(keyValueStorage) ??
      Promise.resolve(getState().settings);
    const write = previousWrite.then(writeChanges);
    pendingWrites.set(keyValueStorage, write);
    dispatch(settingsChanged(changes));

    const savedSettings = await write;
    if (pendingWrites.get(keyValueStorage) === write) {
      pendingWrites.delete(keyValueStorage);
      if (!isEqual(savedSettings, getState().settings)) {
        dispatch(settingsChanged(savedSettings));
      }
    }
    return isSaved;
  };
}
