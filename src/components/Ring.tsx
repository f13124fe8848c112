import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {useEffect, useId, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, G, LinearGradient, Stop} from 'react-native-svg';
import type {GradientColors} from '../themes/dataColors';
import {useTheme} from '../themes/ThemeProvider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In the units of a 100 by 100 view box.
const STROKE_WIDTH = 10.5;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: 50,
  cy: 50,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const;
const DASH_WIDTH = 8;
const DASH_GAP = 14;
const FILL_DURATION_MS = 900;

export type RingProgress =
  /** An arc that covers `ratio` of the circle. */
  | {ratio: number}
  /** A circle of `totalCount` dashes, for a baseline that is learning. */
  | {filledCount: number; totalCount: number};

function Arc({
  ratio,
  colors,
}: {
  ratio: number;
  colors: GradientColors;
}): ReactElement {
  const trackColor = useTheme().colors.track;
  const gradientId = useId();
  const animatedRatio = useSharedValue(0);
  useEffect(() => {
    animatedRatio.value = withTiming(clamp(ratio, 0, 1), {
      duration: FILL_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [animatedRatio, ratio]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedRatio.value),
  }));
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="0">
          <Stop offset={0} stopColor={colors[0]} />
          <Stop offset={1} stopColor={colors[1]} />
        </LinearGradient>
      </Defs>
      <Circle {...CIRCLE_PROPS} stroke={trackColor} />
      {ratio > 0 && (
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={`url(#${gradientId})`}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      )}
    </>
  );
}

function Dashes({
  filledCount,
  totalCount,
  color,
}: {
  filledCount: number;
  totalCount: number;
  color: string;
}): ReactElement {
  const trackColor = useTheme().colors.track;
  const pitch = CIRCUMFERENCE / totalCount;
  return (
    <>
      {range(totalCount).map(index => (
        <Circle
          key={index}
          {...CIRCLE_PROPS}
          strokeWidth={DASH_WIDTH}
          stroke={index < filledCount ? color : trackColor}
          strokeDasharray={[pitch - DASH_GAP, CIRCUMFERENCE]}
          transform={`rotate(${(360 * index) / totalCount} 50 50)`}
        />
      ))}
    </>
  );
}

interface RingProps {
  progress: RingProgress;
  colors: GradientColors;
  /** Centred in the ring. */
  children?: ReactNode;
}

/** A square that fills its parent's width. */
export function Ring({progress, colors, children}: RingProps): ReactElement {
  return (
    <View className="aspect-square w-full items-center justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <G transform="rotate(-90 50 50)">
            {'ratio' in progress ? (
              <Arc ratio={progress.ratio} colors={colors} />
            ) : (
              <Dashes {...progress} color={colors[0]} />
            )}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}
