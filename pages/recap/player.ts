import type {RecapScript} from '../../src/lib/recap/recapScript';
import {createRecapTimeline} from '../../src/lib/recap/recapTimeline';
import {SECOND_MS} from '../../src/lib/time/durations';
import type {Context} from './canvas';
import {drawFrame} from './drawFrame';

/** Limits the messages to the app, each of which renders its controls. */
const REPORT_INTERVAL_S = 0.1;

export interface Player {
  /** Continues, or starts again at the end. */
  play(): void;
  pause(): void;
  /** Pauses at `timeS`, limited to the video's duration. */
  seek(timeS: number): void;
  /** Draws the current frame again, after a resize has cleared the canvas. */
  redraw(): void;
}

export function createPlayer(
  context: Context,
  script: RecapScript,
  onChange: (timeS: number, isPlaying: boolean) => void,
): Player {
  const {durationS} = createRecapTimeline(script.panels.length);
  let currentTimeS = 0;
  let frameRequestId = 0;

  function seek(timeS: number): void {
    cancelAnimationFrame(frameRequestId);
    currentTimeS = Math.min(durationS, Math.max(0, timeS));
    drawFrame(context, script, currentTimeS);
    onChange(currentTimeS, false);
  }

  function play(): void {
    cancelAnimationFrame(frameRequestId);
    const startMs =
      performance.now() -
      (currentTimeS < durationS ? currentTimeS : 0) * SECOND_MS;
    let reportedTimeS = -Infinity;
    function advance(): void {
      currentTimeS = (performance.now() - startMs) / SECOND_MS;
      if (currentTimeS >= durationS) {
        seek(durationS);
        return;
      }
      drawFrame(context, script, currentTimeS);
      if (currentTimeS - reportedTimeS >= REPORT_INTERVAL_S) {
        reportedTimeS = currentTimeS;
        onChange(currentTimeS, true);
      }
      frameRequestId = requestAnimationFrame(advance);
    }
    advance();
  }

  return {
    play,
    pause: () => seek(currentTimeS),
    seek,
    redraw: () => drawFrame(context, script, currentTimeS),
  };
}
