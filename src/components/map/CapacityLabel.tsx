import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../themes/ThemeProvider';
import {Text} from '../Text';

/** Says whether a route fits today's training capacity. */
export function CapacityLabel({
  isWithinCapacity,
}: {
  isWithinCapacity: boolean;
}): ReactElement {
  const {t} = useTranslation('routes');
  const {colors} = useTheme();
  const Icon = isWithinCapacity ? CircleCheck : TriangleAlert;
  const tone = isWithinCapacity ? 'positive' : 'warning';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon size={13} color={colors[tone]} />
      <Text variant="captionStrong" tone={tone} className="shrink">
        {t(isWithinCapacity ? 'capacity.within' : 'capacity.above')}
      </Text>
    </View>
  );
}
