import {FakeHealthSource} from '../../../../test/fakes/fakeHealthSource';
import {FakeClock} from '../../../../test/fakes/fakeSystem';
import {
  buildNights,
  getTimeMs,
} from '../../../../test/fixtures/healthRecordBuilders';
import {openSyncHarness} from '../../../../test/openSyncHarness';

async function openHarness() {
  const source = new FakeHealthSource(buildNights(0, 400));
  return {
    ...(await openSyncHarness(source, new FakeClock(getTimeMs(399, 22)))),
    source,
  };
}

describe('a long first import', () => {
  test('scores today before it reads the oldest records', async () => {
    const {context, source, runSync, listAllMetrics} = await openHarness();
    const readRecords = jest.spyOn(source, 'readRecords');
    const oldestReadsMs = [];
    context.onHistoryChange = () => {
      oldestReadsMs.push(
        Math.min(
          ...readRecords.mock.calls
            .filter(([type]) => type === 'sleepSamples')
            .map(([, interval]) => interval.startMs),
        ),
      );
      source.failure = new Error('locked');
    };

    await expect(runSync()).rejects.toThrow('locked');

    expect(oldestReadsMs[0]).toBeGreaterThan(getTimeMs(250, 0));
    expect((await listAllMetrics()).at(-1).recovery).toBe(50);
  });

  test('reports rising progress', async () => {
    const {context, runSync} = await openHarness();
    const values = [];
    context.onImportProgress = progress => values.push(progress);

    await runSync();

    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect([values[0], values.at(-1) > 0.8, values.at(-1) <= 1]).toEqual([
      0,
      true,
      true,
    ]);
  });

  test('resumes without reading a finished chunk again', async () => {
    const {context, source, runSync, listAllMetrics} = await openHarness();
    context.onImportProgress = progress =>
      (source.failure = progress > 0.5 ? new Error('quota') : null);
    await expect(runSync()).rejects.toThrow('quota');
    context.onImportProgress = () => {};
    source.failure = null;
    const readRecords = jest.spyOn(source, 'readRecords');

    await runSync();

    expect(
      Math.max(...readRecords.mock.calls.map(([, interval]) => interval.endMs)),
    ).toBeLessThan(getTimeMs(200, 0));
    const uninterrupted = await openHarness();
    await uninterrupted.runSync();
    expect(await listAllMetrics()).toEqual(
      await uninterrupted.listAllMetrics(),
    );
  });
});
