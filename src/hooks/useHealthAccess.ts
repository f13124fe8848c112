import {useTranslation} from 'react-i18next';
import {showToast} from '../components/ToastHost';
import {
  HEALTH_RECORD_TYPES,
  type HealthRecordType,
} from '../models/healthRecords';
import {useServices} from '../services/ServicesContext';
import {syncHealth} from '../store/health/syncHealth';
import {useAppDispatch} from './useAppStore';

interface HealthAccess {
  storeName: string;
  /** Shows the system prompt, then starts a sync. */
  requestAccess(types?: readonly HealthRecordType[]): Promise<void>;
  openSettings(): Promise<void>;
}

export function useHealthAccess(): HealthAccess {
  const {t} = useTranslation();
  const {healthSource, crashReporter} = useServices();
  const dispatch = useAppDispatch();
  const storeName = t(`healthStores.${healthSource.storeType}`);

  function reportFailure(error: unknown): void {
    crashReporter.record(error, 'healthAccess');
    showToast('error', t('healthAccess.failed', {store: storeName}));
  }

  return {
    storeName,
    async requestAccess(types = HEALTH_RECORD_TYPES) {
      await healthSource.requestAccess(types).catch(reportFailure);
      void dispatch(syncHealth());
    },
    openSettings: () => healthSource.openSettings().catch(reportFailure),
  };
}
