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
