import {createTestServices} from '../../../test/createTestServices';
import {openAppStore} from '../openAppStore';
import {updateSettings} from './settingsSlice';

test('a changed setting survives a restart', async () => {
  const services = await createTestServices();
  await (
    await openAppStore(services)
  ).dispatch(updateSettings({accent: 'green'}));

  expect((await openAppStore(services)).getState().settings.accent).toBe(
    'green',
  );
});

test('the first unit system comes from the locale', async () => {
  const services = await createTestServices();
  services.deviceInfo.usesMetricSystem = false;

  expect((await openAppStore(services)).getState().settings.unitSystem).toBe(
    'imperial',
  );
});

test('a failed write restores the earlier setting', async () => {
  const services = await createTestServices();
  const store = await openAppStore(services);
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  expect(await store.dispatch(updateSettings({accent: 'green'}))).toBe(false);
  expect(store.getState().settings.accent).toBe('blue');
});

describe.each([
  [[true, true], {accent: 'green', unitSystem: 'imperial'}],
  [[false, true], {accent: 'blue', unitSystem: 'imperial'}],
  [[true, false], {accent: 'green', unitSystem: 'metric'}],
  [[false, false], {accent: 'blue', unitSystem: 'metric'}],
])('two concurrent writes with the results %j', (results, expectedSettings) => {
  let services;
  let store;

  beforeEach(async () => {
    services = await createTestServices();
    store = await openAppStore(services);
    const [isFirstSaved, isSecondSaved] = results;
    const storage = services.keyValueStorage;
    const setItem = storage.setItem.bind(storage);
    const reject = () => Promise.reject(new Error('disk full'));
    const settingsWrite = jest
      .fn()
      .mockImplementationOnce(isFirstSaved ? setItem : reject)
      .mockImplementationOnce(isSecondSaved ? setItem : reject);
    storage.setItem = (key, value) =>
      (key === 'settings' ? settingsWrite : setItem)(key, value);
    await Promise.all([
      store.dispatch(updateSettings({accent: 'green'})),
      store.dispatch(updateSettings({unitSystem: 'imperial'})),
    ]);
  });

  test('leave only the saved changes applied', () => {
    expect(store.getState().settings).toMatchObject(expectedSettings);
  });

  test('leave only the saved changes stored', async () => {
    expect((await openAppStore(services)).getState().settings).toMatchObject(
      expectedSettings,
    );
  });
});
