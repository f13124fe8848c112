import Download from 'lucide-react-native/icons/download';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ProgressBar} from '../../../components/ProgressBar';
import {HealthAccessState} from '../../../components/states/HealthAccessState';
import {NoticeCard} from '../../../components/states/NoticeCard';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useHealthAccess} from '../../../hooks/useHealthAccess';
import {syncHealth} from '../../../store/health/syncHealth';

/** Import progress, a failed sync, or missing access; nothing while all is well. */
export function SyncNotice(): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const dispatch = useAppDispatch();
  const {storeName} = useHealthAccess();
  const {status, importProgress} = useAppSelector(state => state.healthSync);
  if (importProgress !== null) {
    return (
      <NoticeCard
        icon={Download}
        title={t('sync.importTitle', {
          percentage: Math.floor(importProgress * 100),
        })}
        body={t('sync.importBody')}>
        <ProgressBar
          ratio={importProgress}
          accessibilityLabel={t('sync.importLabel')}
        />
      </NoticeCard>
    );
  }
  if (status === 'failed') {
    return (
      <NoticeCard
        icon={RefreshCwOff}
        title={t('sync.failedTitle', {store: storeName})}
        body={t('sync.failedBody')}>
        <Button
          label={t('common:actions.retry')}
          onPress={() => dispatch(syncHealth())}
        />
      </NoticeCard>
    );
  }
  return <HealthAccessState />;
}
