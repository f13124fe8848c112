import {useId, type ReactElement} from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

/** src/assets/brand/icon.svg, with rounded corners. */
export function AppIcon({size}: {size: number}): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 108 108">
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={18}
          y1={0}
          x2={78}
          y2={108}
          gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor="#0A4FC4" />
          <Stop offset={0.55} stopColor="#0091FF" />
          <Stop offset={1} stopColor="#40E0D0" />
        </LinearGradient>
      </Defs>
      <Rect width={108} height={108} rx={25} fill={`url(#${gradientId})`} />
      <Circle cx={54} cy={33} r={11.5} fill="#FFD25E" />
      <Path
        d="M19 41C24 56 28 80 37 80C45 80 47 57 54 57C61 57 63 80 71 80C80 80 84 56 89 41"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={10.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
