import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionFootnote, SectionTitle} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {SkeletonCard} from '../../components/states/Skeleton';
import {HEALTH_RECORD_ICONS} from '../../constants/healthRecordIcons';
import {useAppSelector} from '../../hooks/useAppStore';
import {useForegroundValue} from '../../hooks/useForegroundValue';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {usePermission} from '../../hooks/usePermission';
import {HEALTH_RECORD_TYPES} from '../../models/healthRecords';
import {useServices} from '../../services/ServicesContext';
import type {PermissionName} from '../../services/system';

function PermissionRow({
  name,
  icon,
}: {
  name: PermissionName;
  icon: LucideIcon;
}): ReactElement {
  const {t} = useTranslation('settings');
  const {status, changePermission} = usePermission(name);
  return (
    <ListRow
      icon={icon}
      title={t(`permissions.${name}`)}
      subtitle={status ? t(`permissions.statuses.${status}`) : undefined}
      onPress={changePermission}
    />
  );
}

function HealthAccessList(): ReactElement {
  const {t} = useTranslation(['settings', 'onboarding']);
  const {storeName, requestAccess, openSettings} = useHealthAccess();
  const {healthSource} = useServices();
  const [statuses, refreshStatuses] = useForegroundValue(
    useCallback(() => healthSource.getAccessStatuses(), [healthSource]),
  );
  const skippedRecordCount = useAppSelector(
    state => state.healthSync.skippedRecordCount,
  );

  const settingsButton = (
    <Button
      label={t('permissions.openStore', {store: storeName})}
      onPress={openSettings}
    />
  );
  // A failed read leaves `statuses` null, so the button does not wait for it.
  if (!statuses) {
    return (
      <>
        <SkeletonCard height={340} />
        {settingsButton}
      </>
    );
  }
  return (
    <>
      <Card variant="list">
        {HEALTH_RECORD_TYPES.map(type => (
          <ListRow
            key={type}
            {...HEALTH_RECORD_ICONS[type]}
            title={t(`onboarding:recordTypes.${type}.title`)}
            subtitle={t(`permissions.statuses.${statuses[type]}`)}
            onPress={
              statuses[type] === 'notRequested'
                ? () => requestAccess([type]).then(refreshStatuses)
                : undefined
            }
          />
        ))}
      </Card>
      {Object.values(statuses).includes('unknown') && (
        <SectionFootnote>
          {t('permissions.unknownFootnote', {store: storeName})}
        </SectionFootnote>
      )}
      {skippedRecordCount > 0 && (
        <SectionFootnote>
          {t('permissions.skipped', {count: skippedRecordCount})}
        </SectionFootnote>
      )}
      {settingsButton}
    </>
  );
}

export function PermissionsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {storeName} = useHealthAccess();
  return (
    <StackScreen title={t('permissions.title')}>
      <Card variant="list">
        <PermissionRow name="location" icon={MapPin} />
        <PermissionRow name="notifications" icon={Bell} />
      </Card>
      <SectionTitle>{storeName}</SectionTitle>
      <HealthAccessState fallback={<HealthAccessList />} />
    </StackScreen>
  );
}
