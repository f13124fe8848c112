import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MapPanel} from '../../../components/map/MapPanel';
import {StateCard} from '../../../components/states/StateCard';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useServices} from '../../../services/ServicesContext';
import {
  locationRetryRequested,
  type LocationError,
} from '../../../store/guidance/guidanceSlice';

export function LocationErrorPanel({
  error,
}: {
  error: LocationError;
}): ReactElement {
  const {t} = useTranslation('guidance');
  const {permissions} = useServices();
  const dispatch = useAppDispatch();

  async function retry(): Promise<void> {
    if ((await permissions.request('location')) === 'blocked') {
      await permissions.openSettings();
    }
    dispatch(locationRetryRequested());
  }

  return (
    <MapPanel>
      <StateCard
        isCompact
        icon={LocateOff}
        tone="warning"
        title={t(`locationErrors.${error}.title`)}
        body={t(`locationErrors.${error}.body`)}
        action={{label: t(`locationErrors.${error}.action`), onPress: retry}}
      />
    </MapPanel>
  );
}
