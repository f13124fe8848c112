import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useServices} from '../../services/ServicesContext';

/** The entry in Settings; absent on a platform that has no watch app. */
export function WatchSettingsRow({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | null {
  const {t} = useTranslation('companion');
  return useServices().watch.isSupported ? (
    <ListRow
      icon={Watch}
      title={t('title')}
      subtitle={t('summary')}
      onPress={onPress}
    />
  ) : null;
}
