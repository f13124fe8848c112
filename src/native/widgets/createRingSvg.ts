import range from 'lodash/range';
import type {SnapshotRing} from '../../lib/widgets/todaySnapshot';

// In the units of a 100 by 100 view box.
const STROKE_WIDTH = 11;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const DASH_WIDTH = 8;
const DASH_GAP = 14;

/** An arc of `length`, clockwise from `startRatio` of a turn after twelve o'clock. */
function createArc(
  stroke: string,
  width: number,
  length: number,
  startRatio: number,
): string {
  return `<circle cx="50" cy="50" r="${RADIUS}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-dasharray="${length} ${CIRCUMFERENCE}" transform="rotate(${360 * startRatio - 90} 50 50)"/>`;
}

function createArcs(
  {ratio, dashCount, colors}: SnapshotRing,
  trackColor: string,
): string[] {
  if (dashCount !== null) {
    const filledCount = Math.round(ratio * dashCount);
    return range(dashCount).map(index =>
      createArc(
        index < filledCount ? colors[0] : trackColor,
        DASH_WIDTH,
        CIRCUMFERENCE / dashCount - DASH_GAP,
        index / dashCount,
      ),
    );
  }
  const track = createArc(trackColor, STROKE_WIDTH, CIRCUMFERENCE, 0);
  return ratio > 0
    ? [track, createArc('url(#fill)', STROKE_WIDTH, ratio * CIRCUMFERENCE, 0)]
    : [track];
}

export function createRingSvg(ring: SnapshotRing, trackColor: string): string {
  const stops = ring.colors.map(
    (color, index) => `<stop offset="${index}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="fill" x1="1" y1="0" x2="0" y2="0">${stops.join('')}</linearGradient>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><defs>${gradient}</defs>${createArcs(ring, trackColor).join('')}</svg>`;
}
