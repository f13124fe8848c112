import type {Position} from '../../common/schemas/position';
import {FakeHealthSource} from '../../test/fakes/fakeHealthSource';
import type {FakeRunningClock} from '../fakes/fakeRunningClock';
import {
  findLastRecordTime,
  parseHealthRecordsFile,
} from '../health/parseHealthRecordsFile';
import {createScenarioHealthSource} from '../health/scenarios';
import {fetchSyntheticLoops} from './fetchSyntheticLoops';
import {readRecordsFile} from './recordsFile';
import type {PreviewOptions} from './previewOptions';

/** Serves the loaded file, and sets `clock` to its last record. */
async function createFileHealthSource(
  clock: FakeRunningClock,
): Promise<FakeHealthSource> {
  const records = parseHealthRecordsFile(await readRecordsFile());
  const lastRecordTime = findLastRecordTime(records);
  if (lastRecordTime) {
    clock.setNowMs(lastRecordTime.nowMs);
    clock.fixedUtcOffsetMin = lastRecordTime.utcOffsetMin;
  }
  return new FakeHealthSource(records);
}

export async function createPreviewHealthSource(
  {scenario, days, onboarding}: PreviewOptions,
  clock: FakeRunningClock,
  position: Position,
): Promise<FakeHealthSource> {
  if (scenario === 'file') {
    return createFileHealthSource(clock);
  }
  const nowMs = clock.getNowMs();
  const source = createScenarioHealthSource({
    scenario,
    nowMs,
    utcOffsetMin: clock.getUtcOffsetMin(nowMs),
    dayCount: days,
    loops: await fetchSyntheticLoops(position),
  });
  // Only Health Connect reports a denial, or can be missing.
  source.storeType = ['accessDenied', 'storeMissing'].includes(scenario)
    ? 'healthConnect'
    : 'healthKit';
  if (onboarding) {
    source.accessAnswer = scenario === 'accessDenied' ? 'denied' : 'granted';
    source.setAccessStatus('notRequested');
  }
  return source;
}
