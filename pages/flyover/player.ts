import clamp from 'lodash/clamp';
import type {FlyoverPageMessage} from '../../src/lib/flyover/protocol';
import type {Renderer} from './createRenderer';

const PROGRESS_INTERVAL_MS = 100;
/** After a stall, or a spell in the background, the flight resumes where it was. */
const MAX_FRAME_INTERVAL_MS = 250;

/** The flyover's clock. It runs in the page, so that the animation does not wait for messages. */
export class Player {
  private timeS = 0;
  private rate = 0;
  private frameRequestId = 0;
  private previousFrameMs: number | null = null;
  private previousProgressMs = -Infinity;

  constructor(
    private readonly renderer: Renderer,
    private readonly durationS: number,
    private readonly sendMessage: (message: FlyoverPageMessage) => void,
  ) {}

  setRate(rate: number): void {
    this.rate = rate;
    this.previousFrameMs = null;
    this.requestFrame();
  }

  seek(timeS: number): void {
    this.timeS = clamp(timeS, 0, this.durationS);
    this.requestFrame();
  }

  private requestFrame(): void {
    cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = requestAnimationFrame(frameMs =>
      this.showFrame(frameMs),
    );
  }

  private showFrame(frameMs: number): void {
    const intervalMs = Math.min(
      MAX_FRAME_INTERVAL_MS,
      frameMs - (this.previousFrameMs ?? frameMs),
    );
    this.previousFrameMs = frameMs;
    this.timeS = Math.min(
      this.durationS,
      this.timeS + (this.rate * intervalMs) / 1000,
    );
    const hasEnded = this.rate > 0 && this.timeS === this.durationS;
    if (hasEnded) {
      this.rate = 0;
    }
    this.renderer.showTime(this.timeS, this.rate > 0);
    if (
      this.rate === 0 ||
      frameMs - this.previousProgressMs >= PROGRESS_INTERVAL_MS
    ) {
      this.previousProgressMs = frameMs;
      this.sendMessage({
        type: 'progress',
        timeS: this.timeS,
        terrainElevationM: this.renderer.getTerrainElevationM(this.timeS),
      });
    }
    if (hasEnded) {
      this.sendMessage({type: 'ended'});
    } else if (this.rate > 0) {
      this.requestFrame();
    }
  }
}
