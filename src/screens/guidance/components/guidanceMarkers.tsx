import Svg, {Circle, Path} from 'react-native-svg';
import {ROUTE_COLOR} from '../../../themes/dataColors';

/** The user's position and course. It points north before rotation. */
export const COURSE_PUCK = (
  <Svg width={56} height={56}>
    <Circle cx={28} cy={28} r={27} fill={ROUTE_COLOR} fillOpacity={0.2} />
    <Circle
      cx={28}
      cy={28}
      r={14}
      fill={ROUTE_COLOR}
      stroke="white"
      strokeWidth={3}
    />
    <Path
      d="M28 20.5 34 34l-6-3-6 3z"
      fill="white"
      stroke="white"
      strokeWidth={1}
      strokeLinejoin="round"
    />
  </Svg>
);

export const MANEUVER_DOT = (
  <Svg width={20} height={20}>
    <Circle
      cx={10}
      cy={10}
      r={7}
      fill="white"
      stroke={ROUTE_COLOR}
      strokeWidth={4}
    />
  </Svg>
);
