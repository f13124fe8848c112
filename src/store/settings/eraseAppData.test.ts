import {setImmediate} from 'node:timers/promises';
import {createTestRoute} from '../../../test/createTestRoute';
import {createTestServices} from '../../../test/createTestServices';
import {guidanceStarted} from '../guidance/guidanceSlice';
import {openAppStore} from '../openAppStore';
import {routesApi} from '../routes/routesApi';
import {eraseAppData} from './eraseAppData';

let services;
let store;

beforeEach(async () => {
  services = await createTestServices();
  store = await openAppStore(services);
});

test('running guidance does not resume after an erasure', async () => {
  store.dispatch(
    guidanceStarted({
      route: createTestRoute(),
      baselineSpeedMps: null,
      startedAtMs: services.clock.getNowMs(),
    }),
  );

  await store.dispatch(eraseAppData());

  expect((await openAppStore(services)).getState().guidance.session).toBeNull();
});

test('an erasure that fails halfway does not leave deleted routes on screen', async () => {
  const {saveRoute, countDrawnRoutes} = routesApi.endpoints;
  await store.dispatch(
    saveRoute.initiate(createTestRoute({routeType: 'drawn'})),
  );
  await store.dispatch(countDrawnRoutes.initiate());
  jest
    .spyOn(services.keyValueStorage, 'clear')
    .mockRejectedValue(new Error('I/O error'));

  await store.dispatch(eraseAppData());
  await setImmediate();

  expect(countDrawnRoutes.select()(store.getState()).data).toBe(0);
});
