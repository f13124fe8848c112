import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UserPosition} from '../../hooks/useUserPosition';
import {StateCard} from '../states/StateCard';
import {useLocationAction} from './useLocationAction';

/** Says why there is no position and offers the next step. Place it inside a card or a sheet. */
export function LocationNotice({
  status,
  requestPosition,
}: Omit<UserPosition, 'position'>): ReactElement | null {
  const {t} = useTranslation('map');
  const resolveLocation = useLocationAction({status, requestPosition});
  if (status === 'ready' || status === 'locating') {
    return null;
  }
  return (
    <StateCard
      isCompact
      icon={status === 'denied' ? MapPin : LocateOff}
      tone={status === 'denied' ? 'accent' : 'warning'}
      title={t(`location.${status}.title`)}
      body={t(`location.${status}.body`)}
      action={{
        label: t(`location.${status}.action`),
        variant: 'secondary',
        onPress: resolveLocation,
      }}
    />
  );
}
