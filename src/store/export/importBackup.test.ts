import fc from 'fast-check';
import {encodePolyline} from '../../../common/geometry/polyline';
import {createPickedFile} from '../../../test/fakes/fakeFiles';
import {
  createExportRecords,
  openExportStore,
  RIVER_ROUTE,
} from '../../../test/openExportStore';
import {
  insertReadingTag,
  listReadingTags,
} from '../../db/user/bloodPressureTagRepository';
import {
  getRoute,
  listRouteSummaries,
  renameRoute,
  saveRoute,
} from '../../db/user/routeRepository';
import {updateSettings} from '../settings/settingsSlice';
import {exportHistory} from './exportThunks';
import {importBackup} from './importBackup';

const TAG = {readingTimeMs: 1_000, tag: 'кофе ☕'};
let exportText;

beforeAll(async () => {
  const {store, databases, readSharedFile} = await openExportStore(
    createExportRecords([1]),
  );
  await saveRoute(databases.user, RIVER_ROUTE);
  await insertReadingTag(databases.user, TAG);
  await store.dispatch(updateSettings({accent: 'green'}));
  await store.dispatch(exportHistory('json'));
  exportText = readSharedFile().toString();
});

function importContent({store, files}, content) {
  files.pickedFile = createPickedFile('export.json', Buffer.from(content));
  return store.dispatch(importBackup());
}

async function readUserData({store, databases}) {
  return {
    route: await getRoute(databases.user, RIVER_ROUTE.id),
    tags: await listReadingTags(databases.user),
    accent: store.getState().settings.accent,
  };
}

test.each([
  ['as exported', text => text],
  ['with a byte-order mark', text => `\uFEFF${text}`],
  [
    'indented, with CRLF and reversed keys',
    text =>
      JSON.stringify(
        Object.fromEntries(Object.entries(JSON.parse(text)).reverse()),
        null,
        2,
      ).replaceAll('\n', '\r\n'),
  ],
])('a file %s restores routes, tags and settings', async (_, resave) => {
  const fixture = await openExportStore();

  await importContent(fixture, resave(exportText));

  expect(await readUserData(fixture)).toEqual({
    route: RIVER_ROUTE,
    tags: [TAG],
    accent: 'green',
  });
});

test('a second import adds nothing and keeps a later rename', async () => {
  const fixture = await openExportStore();
  await importContent(fixture, exportText);
  await renameRoute(fixture.databases.user, RIVER_ROUTE.id, 'Renamed');

  expect(await importContent(fixture, exportText)).toEqual({
    status: 'restored',
    routeCount: 0,
    tagCount: 0,
  });
  expect(await listRouteSummaries(fixture.databases.user)).toMatchObject([
    {name: 'Renamed'},
  ]);
});

test.each([
  ['notAnExport', () => ''],
  ['notAnExport', () => '<gpx></gpx>'],
  ['notAnExport', () => '{"routes": []}'],
  ['newerVersion', text => text.replace('"version":1', '"version":2')],
  ['damaged', text => text.slice(0, text.indexOf('"bloodPressureTags"'))],
  [
    'damaged',
    text => text.replace('"readingTimeMs":1000', '"readingTimeMs":"soon"'),
  ],
])('a file refused as %s changes nothing', async (code, damage) => {
  const fixture = await openExportStore();

  expect(await importContent(fixture, damage(exportText))).toEqual({
    status: 'refused',
    code,
  });
  expect(await readUserData(fixture)).toEqual({
    route: null,
    tags: [],
    accent: 'blue',
  });
});

test('a failed write restores no part of the file', async () => {
  const fixture = await openExportStore();
  await fixture.databases.user.execute(
    "CREATE TRIGGER refuse BEFORE INSERT ON blood_pressure_tags BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  expect(await importContent(fixture, exportText)).toEqual({
    status: 'refused',
    code: 'failed',
  });
  expect(await readUserData(fixture)).toEqual({
    route: null,
    tags: [],
    accent: 'blue',
  });
});

test('a failed write of the settings restores no route or tag', async () => {
  const fixture = await openExportStore();
  jest
    .spyOn(fixture.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await importContent(fixture, exportText);

  expect(await readUserData(fixture)).toEqual({
    route: null,
    tags: [],
    accent: 'blue',
  });
});

test('a restore leaves diagnostics off', async () => {
  const fixture = await openExportStore();
  await fixture.store.dispatch(updateSettings({isDiagnosticsEnabled: false}));

  await importContent(fixture, exportText);

  expect(fixture.store.getState().settings.isDiagnosticsEnabled).toBe(false);
});

describe('with other routes in the file', () => {
  const importRoutes = async routes =>
    importContent(
      await openExportStore(),
      JSON.stringify({...JSON.parse(exportText), routes}),
    );

  test.each([
    {polyline: ''},
    {polyline: encodePolyline([{lat: 47, lon: 3}])},
    {
      polyline: encodePolyline([
        {lat: 95, lon: 3},
        {lat: 95.01, lon: 3},
      ]),
    },
    {distanceM: 0},
    {distanceM: 1e12},
    {elevationProfileM: []},
    {createdAtMs: 1e99},
  ])('a route with %j is refused as damaged', async fields => {
    expect(await importRoutes([{...RIVER_ROUTE, ...fields}])).toEqual({
      status: 'refused',
      code: 'damaged',
    });
  });

  test('a repeated route counts once', async () => {
    expect(await importRoutes([RIVER_ROUTE, RIVER_ROUTE])).toMatchObject({
      routeCount: 1,
    });
  });
});

test('a file with a changed byte is restored or refused by cause, never by an exception', async () => {
  const fixture = await openExportStore();
  const backupLength = exportText.indexOf('"range"');

  await fc.assert(
    fc.asyncProperty(fc.nat(backupLength), fc.nat(255), async (index, byte) => {
      const bytes = Buffer.from(exportText);
      bytes[index] = byte;
      expect((await importContent(fixture, bytes)).code).not.toBe('failed');
    }),
    {seed: 7, numRuns: 200},
  );
});
