import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {
  DATA_GRADIENTS,
  ROUTE_COLOR,
  ZONE_COLORS,
} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';

const PARK = 'M196 8 L326 0 L330 96 L236 104 L204 66 Z';
const RIVER = 'M-10 150 C70 122 130 176 200 156 S290 126 345 150';
const STREETS =
  'M-5 40 L120 28 L196 8 M-5 104 L160 92 L236 104 L335 96 M48 -5 L60 195 M120 -5 L120 28 L160 92 L168 195 M204 66 L236 104 L246 195 M196 8 L204 66 L160 92';
const LOOPS = [
  {
    color: DATA_GRADIENTS.recovery[0],
    path: 'M160 92 L166 172 L246 178 L236 104 Z',
  },
  {
    color: ZONE_COLORS[3],
    path: 'M160 92 L204 66 C212 24 250 44 270 22 S322 44 300 64 S262 66 236 104 Z',
  },
  {color: ROUTE_COLOR, path: 'M160 92 L54 100 L50 35 L120 28 Z'},
];

export function LoopIllustration(): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      className="aspect-[330/190] overflow-hidden rounded-inner bg-screen">
      <Svg width="100%" height="100%" viewBox="0 0 330 190">
        <Path d={PARK} fill={colors.positiveTint} />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path
            d={RIVER}
            stroke={ZONE_COLORS[0]}
            strokeOpacity={0.55}
            strokeWidth={18}
          />
          <Path d={STREETS} stroke={colors.card} strokeWidth={9} />
          {LOOPS.map(({color, path}) => (
            <Path key={color} d={path} stroke={color} strokeWidth={4.5} />
          ))}
        </G>
        <Circle cx={160} cy={92} r={18} fill={ROUTE_COLOR} opacity={0.2} />
        <Circle
          cx={160}
          cy={92}
          r={8}
          fill={ROUTE_COLOR}
          stroke={colors.onAccent}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
