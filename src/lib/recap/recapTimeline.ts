export const RECAP_WIDTH = 1080;
export const RECAP_HEIGHT = 1920;
export const RECAP_FRAME_RATE = 30;
export const MAX_PANEL_COUNT = 4;

const MIN_DURATION_S = 10;
const OPENING_DURATION_S = 3.6;
const PANEL_DURATION_S = 2.2;
const CLOSING_DURATION_S = 2.6;

export interface SceneInterval {
  startS: number;
  durationS: number;
}

export interface RecapTimeline {
  opening: SceneInterval;
  panels: SceneInterval[];
  closing: SceneInterval;
  durationS: number;
  frameCount: number;
}

/** 15 s with `MAX_PANEL_COUNT` panels. With few panels, the scenes lengthen to fill 10 s. */
export function createRecapTimeline(panelCount: number): RecapTimeline {
  const naturalS =
    OPENING_DURATION_S + panelCount * PANEL_DURATION_S + CLOSING_DURATION_S;
  const frameCount = Math.round(
    Math.max(MIN_DURATION_S, naturalS) * RECAP_FRAME_RATE,
  );
  const durationS = frameCount / RECAP_FRAME_RATE;
  const scale = durationS / naturalS;
  const getPanelStartS = (index: number): number =>
    (OPENING_DURATION_S + index * PANEL_DURATION_S) * scale;
  return {
    opening: {startS: 0, durationS: OPENING_DURATION_S * scale},
    panels: Array.from({length: panelCount}, (_, index) => ({
      startS: getPanelStartS(index),
      durationS: PANEL_DURATION_S * scale,
    })),
    closing: {
      startS: getPanelStartS(panelCount),
      durationS: CLOSING_DURATION_S * scale,
    },
    durationS,
    frameCount,
  };
}
