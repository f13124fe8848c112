import {useNavigation, type NavigationProp} from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import PenLine from 'lucide-react-native/icons/pen-line';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ActionTile} from '../../../components/map/ActionTile';
import {FLOATING_SHADOW} from '../../../constants/layout';
import type {RootStackParams} from '../../../navigation/routeParams';
import type {MapStackParams} from '../../../navigation/stacks/MapStack';
import type {MapCamera} from '../../../services/mapView';
import {useGpxImport} from '../../gpx/useGpxImport';

/** A wider view says nothing about where the user means to draw. */
const MIN_DRAW_CENTER_ZOOM = 10;

interface MapActionsProps {
  camera: MapCamera;
  onPlanLoop: () => void;
}

export function MapActions({
  camera,
  onPlanLoop,
}: MapActionsProps): ReactElement {
  const {t} = useTranslation('map');
  const navigation =
    useNavigation<NavigationProp<MapStackParams & RootStackParams>>();
  const {importGpx, isImporting, gpxImportDialog} = useGpxImport();
  return (
    <View
      className="gap-1.5 rounded-[26px] bg-card p-2.5 pb-1.5"
      style={FLOATING_SHADOW}>
      <Button
        icon={RouteIcon}
        label={t('actions.planLoop')}
        onPress={onPlanLoop}
      />
      <View className="flex-row flex-wrap">
        <ActionTile
          icon={PenLine}
          label={t('actions.draw')}
          onPress={() =>
            navigation.navigate('DrawRoute', {
              center:
                camera.zoom >= MIN_DRAW_CENTER_ZOOM ? camera.center : undefined,
            })
          }
        />
        <ActionTile
          icon={FileUp}
          label={t('actions.importGpx')}
          isLoading={isImporting}
          onPress={importGpx}
        />
        <ActionTile
          icon={Bookmark}
          label={t('actions.savedRoutes')}
          onPress={() => navigation.navigate('SavedRoutes')}
        />
        <ActionTile
          icon={Landmark}
          label={t('actions.poiCollection')}
          onPress={() => navigation.navigate('PoiCollection')}
        />
      </View>
      {gpxImportDialog}
    </View>
  );
}
