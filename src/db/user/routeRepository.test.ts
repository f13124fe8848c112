import {createTestRoute} from '../../../test/createTestRoute';
import {createTestServices} from '../../../test/createTestServices';
import {openDatabases} from '../openDatabases';
import {
  countDrawnRoutes,
  deleteRoute,
  getRoute,
  listRouteSummaries,
  renameRoute,
  saveRoute,
} from './routeRepository';

let database;

beforeEach(async () => {
  const {sqlDriver} = await createTestServices();
  database = (await openDatabases(sqlDriver)).user;
});

test('a saved route is read back unchanged', async () => {
  const route = createTestRoute({
    name: "'; DROP TABLE routes; --",
    elevationProfileM: [1, 2],
  });
  await saveRoute(database, route);

  expect(await getRoute(database, route.id)).toEqual(route);
});

test('routes are listed newest first', async () => {
  await saveRoute(database, createTestRoute({id: 'new', createdAtMs: 2}));
  await saveRoute(database, createTestRoute({id: 'old', createdAtMs: 1}));

  expect((await listRouteSummaries(database)).map(({id}) => id)).toEqual([
    'new',
    'old',
  ]);
});

test('two concurrent saves cannot exceed the drawn route limit', async () => {
  const results = await Promise.all(
    ['a', 'b'].map(id =>
      saveRoute(database, createTestRoute({id, routeType: 'drawn'}), 1),
    ),
  );

  expect(results).toEqual(['saved', 'drawnRouteLimitReached']);
  expect(await countDrawnRoutes(database)).toBe(1);
});

test.each(['loop', 'gpx'])(
  'the limit does not apply to a %s route',
  async routeType => {
    expect(await saveRoute(database, createTestRoute({routeType}), 0)).toBe(
      'saved',
    );
  },
);

test('a drawn route above the limit can still be replaced', async () => {
  const route = createTestRoute({routeType: 'drawn'});
  await saveRoute(database, route);

  expect(await saveRoute(database, route, 0)).toBe('saved');
});

test('renaming trims the name', async () => {
  await saveRoute(database, createTestRoute({id: 'a'}));
  await renameRoute(database, 'a', '  Hill  ');

  expect((await getRoute(database, 'a')).name).toBe('Hill');
});

test('a blank name is rejected', async () => {
  await expect(renameRoute(database, 'a', '  ')).rejects.toThrow();
});

test('a deleted route is absent', async () => {
  await saveRoute(database, createTestRoute({id: 'a'}));
  await deleteRoute(database, 'a');

  expect(await getRoute(database, 'a')).toBeNull();
});
