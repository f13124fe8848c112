import {buildSleepSample} from '../../../test/fixtures/healthRecordBuilders';
import {summarizeRecords} from '../../../test/scoreRecords';
import {HOUR_MS} from '../time/durations';
import {getClockDistanceMin, getClockMedian} from './clockTime';

/** Times are `DDTHH:MM` in March 2026, UTC. */
function buildSample(start, end, stage?, source?) {
  return buildSleepSample(
    `2026-03-${start}Z`,
    `2026-03-${end}Z`,
    stage,
    source,
  );
}

function summarize(sleepSamples, preferredSource = null) {
  return summarizeRecords({sleepSamples}, preferredSource);
}

describe('dates', () => {
  test.each([
    ['10T07:00', '2026-03-10'],
    ['10T18:00', '2026-03-10'],
    ['10T18:01', '2026-03-11'],
  ])('sleep that ends at %s belongs to %s', (end, date) => {
    expect(summarize([buildSample('10T01:00', end)])).toMatchObject([{date}]);
  });

  test.each([
    ['forward', '2026-03-28T23:00+01:00', '2026-03-29T07:00+02:00', 420],
    ['back', '2026-10-24T23:00+02:00', '2026-10-25T07:00+01:00', 540],
  ])(
    'a night on which the clock goes %s has its real length',
    (_, start, end, asleepMin) => {
      expect(summarize([buildSleepSample(start, end)])[0].night.asleepMin).toBe(
        asleepMin,
      );
    },
  );

  test('a day on which the clock goes forward lasts 23 hours', () => {
    const heartRateSamples = [
      {
        id: 'a',
        source: 'watch',
        bpm: 60,
        timeMs: Date.parse('2026-03-29T00:30+01:00'),
        utcOffsetMin: 60,
      },
      {
        id: 'b',
        source: 'watch',
        bpm: 60,
        timeMs: Date.parse('2026-03-29T12:00+02:00'),
        utcOffsetMin: 120,
      },
    ];
    const [day] = summarizeRecords({heartRateSamples});

    expect(day.endMs - day.startMs).toBe(23 * HOUR_MS);
  });

  test('after travel each night takes the date of its own time zone', () => {
    const days = summarize([
      buildSleepSample('2026-03-09T23:00-08:00', '2026-03-10T07:00-08:00'),
      buildSleepSample('2026-03-11T22:00+13:00', '2026-03-12T06:00+13:00'),
    ]);

    expect(days.map(day => day.date)).toEqual(['2026-03-10', '2026-03-12']);
  });
});

describe('periods', () => {
  test.each([
    ['10T09:00', '10T11:00', 0],
    ['10T09:00', '10T11:01', 1],
    ['10T05:59', '10T09:59', 0],
    ['10T05:59', '10T10:00', 1],
    ['10T06:00', '10T08:01', 1],
  ])('a gap from %s to %s leaves %i naps', (gapStart, gapEnd, napCount) => {
    const [day] = summarize([
      buildSample('10T01:00', gapStart),
      buildSample(gapEnd, '10T12:00'),
    ]);

    expect(day.naps).toHaveLength(napCount);
  });

  test.each([
    ['09T22:00', 360],
    ['09T21:59', 300],
  ])(
    'a gap of three hours from %s gives a night of %i minutes',
    (gapStart, asleepMin) => {
      const [day] = summarize([
        buildSample('09T21:00', gapStart),
        buildSample('10T01:00', '10T06:00'),
      ]);

      expect(day.night.asleepMin).toBe(asleepMin);
    },
  );

  test('overlapping samples count once', () => {
    const [day] = summarize([
      buildSample('10T00:00', '10T06:00'),
      buildSample('10T01:00', '10T07:00', 'core'),
    ]);

    expect(day.night.asleepMin).toBe(420);
  });

  test('awake time is taken out of the sleep that it overlaps', () => {
    const [day] = summarize([
      buildSample('10T00:00', '10T07:00', 'core'),
      buildSample('10T03:00', '10T03:30', 'awake'),
    ]);

    expect(day.night.asleepMin).toBe(390);
    expect(day.sleepSegments.map(segment => segment.stage)).toEqual([
      'core',
      'awake',
      'core',
    ]);
  });

  test('time in bed lowers efficiency and is not sleep', () => {
    const [day] = summarize([
      buildSample('09T23:00', '10T07:00', 'inBed'),
      buildSample('10T01:00', '10T07:00'),
    ]);

    expect(day.night).toMatchObject({asleepMin: 360, efficiency: 0.75});
  });

  test('time in bed alone makes no night', () => {
    expect(summarize([buildSample('09T23:00', '10T07:00', 'inBed')])).toEqual(
      [],
    );
  });

  test.each([
    ['10T05:00', true],
    ['10T05:01', false],
  ])('sleep from %s to 07:00 is a night: %s', (start, isNight) => {
    expect(summarize([buildSample(start, '10T07:00')])[0].night !== null).toBe(
      isNight,
    );
  });

  test('a long nap is not added to the night', () => {
    const [day] = summarize([
      buildSample('10T01:00', '10T07:00'),
      buildSample('10T13:00', '10T16:00'),
    ]);

    expect(day).toMatchObject({
      night: {asleepMin: 360},
      naps: [{asleepMin: 180}],
    });
  });

  test('a night without stages gets none', () => {
    const [day] = summarize([buildSample('10T01:00', '10T07:00')]);

    expect(day).toMatchObject({
      night: {stageTotalsMin: null},
      sleepSegments: [{stage: 'asleep'}],
    });
  });
});

describe('sources', () => {
  const ring = buildSample('09T23:00', '10T07:20', 'asleep', 'ring');
  const band = buildSample('10T00:00', '10T07:00', 'asleep', 'band');
  const stagedWatch = buildSample('10T00:20', '10T07:00', 'core', 'watch');

  test('the longest source supplies the night, and the others are not naps', () => {
    expect(summarize([ring, band])).toMatchObject([
      {night: {source: 'ring', asleepMin: 500}, naps: []},
    ]);
  });

  test('a staged night with 80% of the longest wins', () => {
    expect(summarize([ring, stagedWatch])[0].night).toMatchObject({
      source: 'watch',
      asleepMin: 400,
    });
  });

  test('the preferred source wins over a staged night', () => {
    expect(summarize([ring, band, stagedWatch], 'band')[0].night.source).toBe(
      'band',
    );
  });

  test('a preferred, staged source below 80% of the longest loses', () => {
    const shortWatch = buildSample('10T00:21', '10T07:00', 'core', 'watch');

    expect(summarize([ring, shortWatch], 'watch')[0].night.source).toBe('ring');
  });
});

describe('times around the clock', () => {
  test('the median crosses midnight', () => {
    expect(getClockMedian([10, 20, 30, 1420, 1430])).toBe(10);
  });

  test('the distance crosses midnight', () => {
    expect(getClockDistanceMin(1430, 20)).toBe(30);
  });
});
