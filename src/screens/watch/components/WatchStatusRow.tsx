import Watch from 'lucide-react-native/icons/watch';
import {useCallback, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {useForegroundValue} from '../../../hooks/useForegroundValue';
import {useServices} from '../../../services/ServicesContext';

const STATUS_TONES = {
  checking: 'muted',
  notPaired: 'muted',
  notInstalled: 'warning',
  unreachable: 'accent',
  reachable: 'positive',
} as const;

export function WatchStatusRow(): ReactElement {
  const {t} = useTranslation('companion');
  const {watch} = useServices();
  const [watchStatus, refreshStatus] = useForegroundValue(
    useCallback(() => watch.getStatus(), [watch]),
  );
  useEffect(() => watch.subscribe(refreshStatus), [watch, refreshStatus]);
  const status = watchStatus ?? 'checking';
  return (
    <ListRow
      icon={Watch}
      iconTone={STATUS_TONES[status]}
      title={t(`status.${status}.title`)}
      subtitle={t(`status.${status}.body`)}
    />
  );
}
