import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {useLocationAction} from '../../../components/map/useLocationAction';
import {FLOATING_SHADOW} from '../../../constants/layout';
import type {UserPosition} from '../../../hooks/useUserPosition';

/** Says why the map does not show the user; a tap takes the next step. */
export function LocationBanner({
  status,
  requestPosition,
}: UserPosition): ReactElement | null {
  const {t} = useTranslation('map');
  const resolveLocation = useLocationAction({status, requestPosition});
  if (status === 'ready' || status === 'locating') {
    return null;
  }
  return (
    <View className="rounded-card bg-card px-3" style={FLOATING_SHADOW}>
      <ListRow
        icon={LocateOff}
        iconTone="warning"
        title={t(`location.${status}.title`)}
        subtitle={t(`location.${status}.body`)}
        onPress={resolveLocation}
      />
    </View>
  );
}
