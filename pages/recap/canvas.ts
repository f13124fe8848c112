import type {Quantity} from '../../src/lib/format/quantity';
import {FONT_FAMILY} from '../shared/loadFonts';
import {easeOut, getProgress} from './easing';
import {COLORS, withAlpha, type Box} from './style';

export type Context = CanvasRenderingContext2D;

export interface TextStyle {
  size: number;
  weight?: 400 | 600;
  color?: string;
  align?: CanvasTextAlign;
  /** Longer text is set smaller. */
  maxWidth?: number;
}

const ENTRANCE_DURATION_S = 0.5;
const ENTRANCE_OFFSET = 44;

export function createContext(width: number, height: number): Context {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  return canvas.getContext('2d', {alpha: false})!;
}

export function measureText(
  context: Context,
  text: string,
  {size, weight = 400}: TextStyle,
): number {
  context.font = `${weight} ${size}px ${FONT_FAMILY}`;
  return context.measureText(text).width;
}

/** `y` is the baseline. */
export function drawText(
  context: Context,
  text: string,
  x: number,
  y: number,
  style: TextStyle,
): void {
  const {color = COLORS.text, align = 'left', maxWidth = Infinity} = style;
  const width = measureText(context, text, style);
  if (width > maxWidth) {
    measureText(context, text, {
      ...style,
      size: Math.floor((style.size * maxWidth) / width),
    });
  }
  context.fillStyle = color;
  context.textAlign = align;
  context.fillText(text, x, y);
}

/** A large number with a small unit.  */
export function drawQuantity(
  context: Context,
  [{value, unit}]: Quantity,
  x: number,
  y: number,
  style: TextStyle,
): void {
  const valueStyle: TextStyle = {...style, weight: 600, align: 'left'};
  const unitStyle: TextStyle = {
    size: Math.max(34, style.size * 0.34),
    color: COLORS.mutedText,
  };
  const valueWidth = Math.min(
    style.maxWidth ?? Infinity,
    measureText(context, value, valueStyle),
  );
  const unitText = unit ? ` ${unit}` : '';
  const left =
    style.align === 'right'
      ? x - valueWidth - measureText(context, unitText, unitStyle)
      : x;
  drawText(context, value, left, y, valueStyle);
  drawText(context, unitText, left + valueWidth, y, unitStyle);
}

export function traceRoundedBox(
  context: Context,
  {x, y, width, height}: Box,
  radius: number,
): void {
  const cornerRadius = Math.min(radius, width / 2, height / 2);
  // `roundRect` needs iOS 16; the closing card must also draw on older phones.
  context.beginPath();
  context.moveTo(x + cornerRadius, y);
  context.arcTo(x + width, y, x + width, y + height, cornerRadius);
  context.arcTo(x + width, y + height, x, y + height, cornerRadius);
  context.arcTo(x, y + height, x, y, cornerRadius);
  context.arcTo(x, y, x + width, y, cornerRadius);
  context.closePath();
}

export function fillRoundedBox(
  context: Context,
  box: Box,
  radius: number,
  fillStyle: string | CanvasGradient,
): void {
  traceRoundedBox(context, box, radius);
  context.fillStyle = fillStyle;
  context.fill();
}

export function fillCircle(
  context: Context,
  x: number,
  y: number,
  radius: number,
  fillStyle: string | CanvasGradient,
): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = fillStyle;
  context.fill();
}

export function drawGlow(
  context: Context,
  x: number,
  y: number,
  radius: number,
  color: string,
  alpha: number,
): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, withAlpha(color, alpha));
  gradient.addColorStop(0.45, withAlpha(color, alpha * 0.35));
  gradient.addColorStop(1, withAlpha(color, 0));
  fillCircle(context, x, y, radius, gradient);
}

export function drawMarker(
  context: Context,
  x: number,
  y: number,
  color: string,
): void {
  drawGlow(context, x, y, 80, color, 0.8);
  fillCircle(context, x, y, 19, color);
  fillCircle(context, x, y, 12, COLORS.text);
}

export function createGradient(
  context: Context,
  from: [number, number],
  to: [number, number],
  colors: string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(...from, ...to);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
}

export function strokePath(
  context: Context,
  path: Path2D,
  lineWidth: number,
  strokeStyle: string | CanvasGradient,
): void {
  Object.assign(context, {
    lineWidth,
    strokeStyle,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(path);
}

/** Runs `draw` faded by `opacity` and moved down by `offsetY`. */
export function drawLayer(
  context: Context,
  opacity: number,
  offsetY: number,
  draw: () => void,
): void {
  if (opacity <= 0) {
    return;
  }
  context.save();
  context.globalAlpha *= opacity;
  context.translate(0, offsetY);
  draw();
  context.restore();
}

/** Runs `draw` rising and fading in from `startS`. */
export function drawEntering(
  context: Context,
  timeS: number,
  startS: number,
  draw: () => void,
): void {
  const progress = easeOut(getProgress(timeS, startS, ENTRANCE_DURATION_S));
  drawLayer(context, progress, (1 - progress) * ENTRANCE_OFFSET, draw);
}
