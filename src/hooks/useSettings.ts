import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/ToastHost';
import type {Settings} from '../models/settings';
import {selectSettings, updateSettings} from '../store/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from './useAppStore';

/** The settings, and a function that saves changes and reports a failed save. */
export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => Promise<boolean>,
] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const saveSettings = useCallback(
    async (changes: Partial<Settings>) => {
      const isSaved = await dispatch(updateSettings(changes));
      if (!isSaved) {
        showToast('error', t('errors.saveFailed'));
      }
      return isSaved;
    },
    [dispatch, t],
  );
  return [useAppSelector(selectSettings), saveSettings];
}
