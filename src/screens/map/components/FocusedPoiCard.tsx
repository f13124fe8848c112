import RouteIcon from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getDistanceM} from '../../../../common/geometry/distance';
import type {PointOfInterest} from '../../../../common/schemas/pois';
import type {Position} from '../../../../common/schemas/position';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {FLOATING_SHADOW} from '../../../constants/layout';
import {POI_ICONS} from '../../../constants/poiIcons';
import {useFormatter} from '../../../hooks/useFormatter';
import {toText} from '../../../lib/format/quantity';

interface FocusedPoiCardProps {
  poi: PointOfInterest;
  userPosition: Position | null;
  onPlanLoop: () => void;
  onClose: () => void;
}

export function FocusedPoiCard({
  poi,
  userPosition,
  onPlanLoop,
  onClose,
}: FocusedPoiCardProps): ReactElement {
  const {t} = useTranslation(['pois', 'common']);
  const {formatNearbyDistance} = useFormatter();
  const category = t(`categories.${poi.category}`);
  const distance =
    userPosition &&
    t('distanceAway', {
      distance: toText(
        formatNearbyDistance(getDistanceM(userPosition, poi.position)),
      ),
    });
  return (
    <View
      className="gap-1 rounded-[26px] bg-card p-2.5 pt-1"
      style={FLOATING_SHADOW}>
      <View className="pl-1.5">
        <ListRow
          icon={POI_ICONS[poi.category]}
          title={poi.name ?? category}
          subtitle={[category, distance].filter(Boolean).join(' · ')}
          trailing={
            <IconButton
              icon={X}
              variant="inset"
              accessibilityLabel={t('common:actions.close')}
              onPress={onClose}
            />
          }
        />
      </View>
      <Button
        icon={RouteIcon}
        label={t('planLoopFromHere')}
        onPress={onPlanLoop}
      />
    </View>
  );
}
