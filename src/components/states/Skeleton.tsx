import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../themes/ThemeProvider';
import {Card} from '../Card';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  borderRadius = 10,
}: SkeletonProps): ReactElement {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, {duration: 800}), -1, true);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  return (
    <Animated.View
      style={[
        {height, width, borderRadius, backgroundColor: colors.track},
        pulseStyle,
      ]}
    />
  );
}

/** A card that is loading: a title line above a block of `height`. */
export function SkeletonCard({height = 96}: {height?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('loading')}>
      <Card>
        <Skeleton height={18} width="45%" />
        <Skeleton height={height} />
      </Card>
    </View>
  );
}
