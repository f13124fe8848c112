import {RECAP_WIDTH} from '../../src/lib/recap/recapTimeline';

/** The video has one look, whatever the app's theme is. */
export const COLORS = {
  text: '#FFFFFF',
  mutedText: '#A9C0D6',
  blue: '#2FA5FF',
  teal: '#40E0D0',
  gold: '#FFD166',
  orange: '#FF9F5A',
  heartRate: '#FF6B7D',
  night: '#060D1C',
};

export const MARGIN = 84;
export const CONTENT_WIDTH = RECAP_WIDTH - 2 * MARGIN;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Appends an alpha channel to a six-digit hexadecimal colour. */
export function withAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
