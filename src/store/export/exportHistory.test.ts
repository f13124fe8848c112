import {gpx as convertGpx} from '@tmcw/togeojson';
import {DOMParser} from '@xmldom/xmldom';
import {strFromU8, unzipSync} from 'fflate';
import FitParser from 'fit-file-parser';
import {parse as parseCsv} from 'papaparse';
import {grantPremium} from '../../../test/grantPremium';
import {
  createExportRecords,
  getReadingTimeMs,
  openExportStore,
  RIVER_ROUTE,
} from '../../../test/openExportStore';
import {readPdf} from '../../../test/readPdf';
import {saveRoute} from '../../db/user/routeRepository';
import {exportHistory} from './exportThunks';

async function exportFile(
  format,
  {dayAges = [1], isPremium = true, routes = []} = {},
) {
  const {store, databases, readSharedFile} = await openExportStore(
    createExportRecords(dayAges),
  );
  if (isPremium) {
    grantPremium(store);
  }
  for (const route of routes) {
    await saveRoute(databases.user, route);
  }
  expect(await store.dispatch(exportHistory(format))).toBe('shared');
  return readSharedFile();
}

function parseGpx(bytes) {
  return convertGpx(
    new DOMParser().parseFromString(strFromU8(bytes), 'text/xml'),
  ).features[0];
}

describe('the 365-day limit', () => {
  const dayAges = [1, 364, 365];

  test.each(['nights', 'workouts', 'bloodPressureReadings'])(
    'free JSON has only the last 365 days of %s',
    async key => {
      const rows = JSON.parse(
        await exportFile('json', {dayAges, isPremium: false}),
      )[key];

      expect(rows.map(row => row.date)).toEqual(['2026-01-13', '2027-01-11']);
    },
  );

  test('Premium JSON has all history', async () => {
    expect(
      JSON.parse(await exportFile('json', {dayAges})).workouts,
    ).toHaveLength(3);
  });

  test('free GPX has the last 365 days of tracks, and routes of any age', async () => {
    const entries = unzipSync(
      await exportFile('gpx', {
        dayAges,
        isPremium: false,
        routes: [RIVER_ROUTE],
      }),
    );

    expect(Object.keys(entries)).toEqual([
      expect.stringMatching(/^routes\//),
      'workouts/2026-01-13-0800-run.gpx',
      'workouts/2027-01-11-0800-run.gpx',
    ]);
  });

  test.each(['csv', 'pdf', 'fit'])(
    '%s is locked for a free user',
    async format => {
      const {store, files} = await openExportStore(
        createExportRecords(dayAges),
      );

      expect(await store.dispatch(exportHistory(format))).toBe('locked');
      expect(files.sharedFiles).toEqual([]);
    },
  );
});

test('JSON holds the stages of a night in its own offset', async () => {
  const {nights} = JSON.parse(await exportFile('json'));

  expect(nights[0].stages).toEqual([
    {
      stage: 'core',
      start: '2027-01-11T00:00:00+01:00',
      end: '2027-01-11T07:00:00+01:00',
    },
  ]);
});

test('JSON without any record is valid', async () => {
  expect(JSON.parse(await exportFile('json', {dayAges: []}))).toMatchObject({
    version: 1,
    nights: [],
    workouts: [],
  });
});

test('an independent parser reads the positions and heart rate of a GPX workout', async () => {
  const {geometry, properties} = parseGpx(
    Object.values(unzipSync(await exportFile('gpx')))[0],
  );

  expect(geometry.coordinates).toHaveLength(121);
  expect(geometry.coordinates.at(-1)).toEqual([-3, 47.018, 120]);
  expect(new Set(properties.coordinateProperties.heart)).toEqual(
    new Set([150]),
  );
});

test('routes with one name keep it as text and get separate files', async () => {
  const entries = unzipSync(
    await exportFile('gpx', {
      dayAges: [],
      routes: [RIVER_ROUTE, {...RIVER_ROUTE, id: 'route-2'}],
    }),
  );

  expect(
    Object.values(entries).map(bytes => parseGpx(bytes).properties.name),
  ).toEqual([RIVER_ROUTE.name, RIVER_ROUTE.name]);
});

test('an independent parser reads a FIT workout', async () => {
  const [bytes] = Object.values(unzipSync(await exportFile('fit')));

  const {sessions, laps, records} = await new FitParser({
    force: false,
    mode: 'list',
  }).parseAsync(Buffer.from(bytes));

  expect(sessions).toMatchObject([
    {
      sport: 'running',
      total_timer_time: 600,
      avg_heart_rate: 150,
      start_time: new Date(getReadingTimeMs(1)),
    },
  ]);
  expect(sessions[0].total_distance).toBeCloseTo(2001.5, 0);
  expect(laps.map(lap => lap.total_timer_time)).toEqual([240, 360]);
  expect(records.at(-1)).toMatchObject({
    position_lat: expect.closeTo(47.018, 5),
    position_long: expect.closeTo(-3, 5),
    heart_rate: 150,
  });
});

test('CSV has a row for each night', async () => {
  const entries = unzipSync(await exportFile('csv', {dayAges: [1, 2]}));

  const {data} = parseCsv(strFromU8(entries['nights.csv']), {
    header: true,
    skipEmptyLines: true,
  });

  expect(data).toMatchObject([
    {date: '2027-01-10', asleepMin: '420'},
    {date: '2027-01-11', asleepMin: '420'},
  ]);
});

test('the PDF lists the month and the workout', async () => {
  const [text] = readPdf(await exportFile('pdf')).pageTexts;

  expect(text).toMatch(/January 2027\s+7\sh/);
  expect(text).toMatch(/11 Jan 2027\s+Run\s+10:00\s+2\.00\skm/);
});
