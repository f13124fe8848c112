import type {
  HealthRecords,
  HealthRecordType,
} from '../../src/models/healthRecords';
import type {FakeHealthSource} from '../../test/fakes/fakeHealthSource';
import type {SyntheticLoop} from './dayPlan';
import {FakeGeneratedHealthSource} from './fakeGeneratedHealthSource';
import {createDayRecords, type Athlete} from './syntheticHealthRecords';

export type {SyntheticLoop};

export const HEALTH_SCENARIOS = [
  'established',
  'easyDay',
  'lowRecovery',
  'threeNights',
  'newDevice',
  'noDataLastNight',
  'noHrv',
  'noSleepTracker',
  'accessDenied',
  'storeMissing',
] as const;
export type HealthScenario = (typeof HEALTH_SCENARIOS)[number];

export const DEFAULT_DAY_COUNT = 730;

export interface ScenarioOptions {
  scenario: HealthScenario;
  nowMs: number;
  utcOffsetMin: number;
  /** Ignored by `threeNights` and `lowRecovery`, which fix it. */
  dayCount?: number;
  loops?: readonly SyntheticLoop[];
}

const ATHLETE_OVERRIDES: Partial<Record<HealthScenario, Partial<Athlete>>> = {
  easyDay: {todayRecovery: 54},
  lowRecovery: {todayRecovery: 25, dayCount: 20},
  threeNights: {dayCount: 3},
  newDevice: {newDeviceDayCount: 5},
};

const ABSENT_TYPES: Partial<
  Record<HealthScenario, readonly HealthRecordType[]>
> = {
  noHrv: ['hrvSamples'],
  noSleepTracker: ['sleepSamples', 'hrvSamples'],
};

/** The day's records when the watch spent the night on its charger. */
function removeNight(records: HealthRecords): HealthRecords {
  const wakeMs = records.restingHeartRateSamples[0].timeMs;
  return {
    ...records,
    sleepSamples: [],
    hrvSamples: [],
    restingHeartRateSamples: [],
    heartRateSamples: records.heartRateSamples.filter(
      sample => sample.timeMs > wakeMs,
    ),
  };
}

/** The same options always give the same records. */
export function createScenarioHealthSource({
  scenario,
  nowMs,
  utcOffsetMin,
  dayCount = DEFAULT_DAY_COUNT,
  loops = [],
}: ScenarioOptions): FakeHealthSource {
  const athlete: Athlete = {
    nowMs,
    utcOffsetMin,
    dayCount,
    loops,
    todayRecovery: 78,
    newDeviceDayCount: 0,
    ...ATHLETE_OVERRIDES[scenario],
  };
  const source = new FakeGeneratedHealthSource(
    athlete,
    dayAge => {
      const records = createDayRecords(athlete, dayAge);
      return scenario === 'noDataLastNight' && dayAge === 0
        ? removeNight(records)
        : records;
    },
    ABSENT_TYPES[scenario],
  );
  if (scenario === 'accessDenied') {
    source.setAccessStatus('denied');
  }
  if (scenario === 'storeMissing') {
    source.availability = 'missing';
  }
  return source;
}
