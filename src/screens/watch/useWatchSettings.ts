import {useSettings} from '../../hooks/useSettings';
import type {WatchSettings} from '../../models/watchSettings';

export function useWatchSettings(): [
  WatchSettings,
  (changes: Partial<WatchSettings>) => Promise<boolean>,
] {
  const [{watch}, saveSettings] = useSettings();
  return [watch, changes => saveSettings({watch: {...watch, ...changes}})];
}
