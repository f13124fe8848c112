import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';
import {getBounds} from '../../common/geometry/bounds';
import {RADIANS_PER_DEGREE} from '../../common/geometry/distance';
import {decodePolyline} from '../../common/geometry/polyline';
import simplify from 'simplify-js';
import {ROUTE_COLOR} from '../themes/dataColors';

const PADDING_RATIO = 0.16;
const TOLERANCE_PT = 0.4;

function getSvgPoints(polyline: string, size: number): string {
  const positions = decodePolyline(polyline);
  const {west, south, east, north} = getBounds(positions);
  const lonScale = Math.cos(north * RADIANS_PER_DEGREE);
  const extentDeg = Math.max(
    (east - west) * lonScale,
    north - south,
    Number.EPSILON,
  );
  const scale = (size * (1 - 2 * PADDING_RATIO)) / extentDeg;
  const points = positions.map(({lat, lon}) => ({
    x: size / 2 + (lon - (west + east) / 2) * lonScale * scale,
    y: size / 2 - (lat - (south + north) / 2) * scale,
  }));
  return simplify(points, TOLERANCE_PT)
    .map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

interface RouteThumbnailProps {
  /** Encoded, precision 6. */
  polyline: string;
  color?: string;
  size?: number;
}

export const RouteThumbnail = memo(function RouteThumbnailView({
  polyline,
  color = ROUTE_COLOR,
  size = 52,
}: RouteThumbnailProps): ReactElement {
  return (
    <View className="rounded-inner bg-screen">
      <Svg width={size} height={size}>
        <Polyline
          points={getSvgPoints(polyline, size)}
          fill="none"
          stroke={color}
          strokeWidth={Math.max(2, size / 50)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
