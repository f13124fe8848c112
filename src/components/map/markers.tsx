import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {Position} from '../../../common/schemas/position';
import {FONT_FAMILIES} from '../../constants/layout';
import type {MapMarker} from '../../services/mapView';
import {ROUTE_COLOR} from '../../themes/dataColors';
import {Text} from '../Text';

// Markers sit on the map, whose colour scheme can differ from the app's, so their colours are fixed.
const MARKER_LIGHT = '#FFFFFF';
const MARKER_DARK = '#14181F';

const POSITION_DOT = (
  <Svg width={44} height={44}>
    <Circle cx={22} cy={22} r={21} fill={ROUTE_COLOR} fillOpacity={0.2} />
    <Circle
      cx={22}
      cy={22}
      r={8.5}
      fill={ROUTE_COLOR}
      stroke={MARKER_LIGHT}
      strokeWidth={3}
    />
  </Svg>
);

export function createPositionMarker(position: Position): MapMarker {
  return {id: 'user-position', position, content: POSITION_DOT};
}

/** Points north before rotation. */
export function DirectionArrow({color}: {color: string}): ReactElement {
  return (
    <Svg width={14} height={14}>
      <Circle cx={7} cy={7} r={6.5} fill={color} />
      <Path
        d="M4 8.3 7 5l3 3.3"
        fill="none"
        stroke={MARKER_LIGHT}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function DistanceMark({
  label,
  color,
}: {
  label: string;
  color: string;
}): ReactElement {
  return (
    <View
      className="h-5 min-w-5 items-center justify-center rounded-full border-2 px-0.5"
      style={{backgroundColor: MARKER_LIGHT, borderColor: color}}>
      <Text
        allowFontScaling={false}
        style={{
          color: MARKER_DARK,
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 10,
          lineHeight: 13,
        }}>
        {label}
      </Text>
    </View>
  );
}

interface IconPinProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
}

export function IconPin({
  icon: Icon,
  color = MARKER_DARK,
  size = 26,
}: IconPinProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full border-2"
      style={{
        width: size,
        height: size,
        backgroundColor: color,
        borderColor: MARKER_LIGHT,
      }}>
      <Icon size={size / 2} strokeWidth={2.4} color={MARKER_LIGHT} />
    </View>
  );
}
