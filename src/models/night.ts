import type {TimeInterval} from './healthRecords';

export const SLEEP_STAGES = ['awake', 'rem', 'core', 'deep'] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

export interface SleepSegment extends TimeInterval {
  /** `asleep` is sleep that the source did not assign to a stage. */
  stage: SleepStage | 'asleep';
}

/** One source's uninterrupted sleep: a night or a nap. */
export interface SleepPeriod extends TimeInterval {
  source: string;
  utcOffsetMin: number;
  /** The first and last instants asleep. `startMs` and `endMs` include time in bed. */
  onsetMs: number;
  wakeMs: number;
  asleepMin: number;
  /** Asleep time over the period's length, 0 to 1. */
  efficiency: number;
  /** Null when the source recorded no stages. */
  stageTotalsMin: Record<SleepStage, number> | null;
}
