import iconUrl from '../../src/assets/brand/icon.svg';
import {drawText, traceRoundedBox, type Context} from './canvas';

const ICON_SIZE = 96;
const icon = new Image(ICON_SIZE, ICON_SIZE);

export function loadLogo(): Promise<void> {
  icon.src = iconUrl;
  return icon.decode();
}

/** The app's icon with its name to the right. `loadLogo` must have resolved. */
export function drawLogo(
  context: Context,
  appName: string,
  x: number,
  y: number,
): void {
  context.save();
  traceRoundedBox(context, {x, y, width: ICON_SIZE, height: ICON_SIZE}, 24);
  context.clip();
  context.drawImage(icon, x, y, ICON_SIZE, ICON_SIZE);
  context.restore();
  drawText(context, appName, x + ICON_SIZE + 28, y + 71, {
    size: 66,
    weight: 600,
  });
}
