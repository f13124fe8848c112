import once from 'lodash/once';
import type {RecapScript} from '../../src/lib/recap/recapScript';
import {
  createRecapTimeline,
  RECAP_HEIGHT,
  RECAP_WIDTH,
  type RecapTimeline,
  type SceneInterval,
} from '../../src/lib/recap/recapTimeline';
import {createBackground} from './background';
import {drawEntering, drawLayer, type Context} from './canvas';
import {drawDialFigure} from './dialFigure';
import {easeInOut, getProgress, interpolate} from './easing';
import {getProfileProgress} from './panelCharts';
import {drawRouteFigure, type FigureState} from './routeFigure';
import {
  drawCard,
  drawClosingCard,
  drawCounters,
  drawHeader,
  drawPanel,
} from './scenes';
import {CONTENT_WIDTH, MARGIN} from './style';

const FADE_DURATION_S = 0.22;
const RESIZE_DURATION_S = 0.7;
const FIGURE_TOP = 420;
const FIGURE_HEIGHTS = {opening: 920, panels: 590, closing: 650};
/** The route turns through this angle and comes to rest on the closing card. */
const ROTATION_RAD = -0.6;

const getBackground = once(createBackground);

function getExitOpacity(
  timeS: number,
  {startS, durationS}: SceneInterval,
): number {
  return (
    1 -
    getProgress(timeS, startS + durationS - FADE_DURATION_S, FADE_DURATION_S)
  );
}

function getSceneOpacity(timeS: number, scene: SceneInterval): number {
  return (
    getProgress(timeS, scene.startS, FADE_DURATION_S) *
    getExitOpacity(timeS, scene)
  );
}

function getFigureState(
  {panels}: RecapScript,
  timeline: RecapTimeline,
  timeS: number,
): FigureState {
  const {opening, closing, durationS} = timeline;
  const progress = easeInOut(
    getProgress(timeS, 0.15, opening.durationS - 0.85),
  );
  const shrinkProgress = easeInOut(
    getProgress(
      timeS,
      opening.durationS - RESIZE_DURATION_S / 2,
      RESIZE_DURATION_S,
    ),
  );
  const growProgress = easeInOut(
    getProgress(timeS, closing.startS, RESIZE_DURATION_S),
  );
  const height = interpolate(
    FIGURE_HEIGHTS.opening,
    interpolate(FIGURE_HEIGHTS.panels, FIGURE_HEIGHTS.closing, growProgress),
    shrinkProgress,
  );
  const state: FigureState = {
    box: {x: MARGIN + 16, y: FIGURE_TOP, width: CONTENT_WIDTH - 32, height},
    progress,
    rotationRad: ROTATION_RAD * (1 - timeS / durationS) ** 1.5,
    highlight: null,
    marker: {progress, opacity: 1},
  };

  const panelIndex = timeline.panels.findIndex(
    scene => timeS >= scene.startS && timeS < scene.startS + scene.durationS,
  );
  if (panelIndex < 0) {
    return state;
  }
  const [panel, scene] = [panels[panelIndex], timeline.panels[panelIndex]];
  const opacity = getSceneOpacity(timeS, scene);
  return {
    ...state,
    highlight:
      panel.type === 'splits' ? {range: panel.fastestRange, opacity} : null,
    marker:
      panel.type === 'elevation'
        ? {progress: getProfileProgress(timeS - scene.startS), opacity}
        : null,
  };
}

/** Fills the canvas with the frame at `timeS`. The result depends on the arguments alone, so playback, seeking and export agree. */
export function drawFrame(
  context: Context,
  script: RecapScript,
  timeS: number,
): void {
  const timeline = createRecapTimeline(script.panels.length);
  const {opening, closing} = timeline;
  const {figure} = script;
  const figureState = getFigureState(script, timeline, timeS);

  context.setTransform(
    context.canvas.width / RECAP_WIDTH,
    0,
    0,
    context.canvas.height / RECAP_HEIGHT,
    0,
    0,
  );
  context.drawImage(getBackground(), 0, 0);
  drawHeader(context, script);
  if (figure.type === 'route') {
    drawRouteFigure(context, figure.lines, figureState);
  } else {
    drawDialFigure(context, figure.spokes, figure.label, figureState);
  }
  drawLayer(context, getExitOpacity(timeS, opening), 0, () =>
    drawCounters(context, script.counterSteps, figureState.progress),
  );

  const cardScene = {
    startS: opening.durationS,
    durationS: closing.startS - opening.durationS,
  };
  drawLayer(context, getExitOpacity(timeS, cardScene), 0, () =>
    drawEntering(context, timeS, cardScene.startS, () => drawCard(context)),
  );
  timeline.panels.forEach((scene, index) =>
    drawLayer(context, getExitOpacity(timeS, scene), 0, () =>
      drawEntering(context, timeS, scene.startS, () =>
        drawPanel(context, script.panels[index], timeS - scene.startS),
      ),
    ),
  );
  drawClosingCard(context, script, timeS - closing.startS);
}
