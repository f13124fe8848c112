import type {MapPolyline} from '../../../src/services/mapView';
import type {Viewport} from './viewport';

export function drawPolylines(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  polylines: MapPolyline[],
): void {
  for (const {positions, color, width, isDashed} of polylines) {
    context.beginPath();
    for (const position of positions) {
      const {x, y} = viewport.projectPosition(position);
      context.lineTo(x, y);
    }
    context.setLineDash(isDashed ? [width, 2 * width] : []);
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke();
  }
}
