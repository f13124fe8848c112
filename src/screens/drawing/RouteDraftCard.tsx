import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {encodePolyline} from '../../../common/geometry/polyline';
import {RouteThumbnail} from '../../components/RouteThumbnail';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {FLOATING_SHADOW} from '../../constants/layout';
import {useAppSelector} from '../../hooks/useAppStore';
import {useFormatter} from '../../hooks/useFormatter';
import {toText} from '../../lib/format/quantity';
import {
  selectRouteDraftDistanceM,
  selectRouteDraftPositions,
} from '../../store/routeDraft/routeDraftSelectors';
import {useTheme} from '../../themes/ThemeProvider';

/** Offers to resume the unfinished drawn route; renders nothing without one. */
export function RouteDraftCard(): ReactElement | null {
  const {t} = useTranslation('drawing');
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {formatDistance} = useFormatter();
  const positions = useAppSelector(selectRouteDraftPositions);
  const distanceM = useAppSelector(selectRouteDraftDistanceM);
  const polyline = useMemo(() => encodePolyline(positions), [positions]);
  if (positions.length === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('DrawRoute')}
      className="flex-row items-center gap-3 rounded-card bg-card py-2 pl-2 pr-3"
      style={FLOATING_SHADOW}>
      <RouteThumbnail polyline={polyline} size={44} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {t('card.title')}
        </Text>
        <Text variant="caption" tone="accent" numberOfLines={1}>
          {t('card.resume', {distance: toText(formatDistance(distanceM, 2))})}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.muted} />
    </Touchable>
  );
}
