import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestServices} from '../../../test/createTestServices';
import {renderApp} from '../../../test/renderApp';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function openSetting(name) {
  const services = await createTestServices();
  const store = await renderApp(services);
  await pressButton('App settings');
  await pressButton(name);
  return {services, store};
}

async function enterMaximumHeartRate(text) {
  const {store} = await openSetting(/Maximum heart rate/);
  fireEvent.changeText(
    await screen.findByLabelText('Your maximum, in bpm'),
    text,
  );
  await pressButton('Save');
  return store;
}

test('a valid maximum heart rate is saved', async () => {
  const store = await enterMaximumHeartRate('188');

  await waitFor(() =>
    expect(store.getState().settings.maximumHeartRateBpm).toBe(188),
  );
});

test('a maximum heart rate out of range names the range and is not saved', async () => {
  const store = await enterMaximumHeartRate('88');

  expect(
    screen.getByText('Enter a whole number from 120 to 230.'),
  ).toBeOnTheScreen();
  expect(store.getState().settings.maximumHeartRateBpm).toBeNull();
});

test('each notification previews its text', async () => {
  await openSetting(/Notifications/);

  expect(await screen.findByText(/22:40/)).toBeOnTheScreen();
});

test('a confirmed erase removes stored data and returns to onboarding', async () => {
  const {services} = await openSetting(/Privacy/);
  const {user: userDatabase} = services.sqlDriver.databases;
  userDatabase.run("INSERT INTO blood_pressure_tags VALUES (1, 'coffee')");

  await pressButton('Erase Wakemile’s data');
  await pressButton('Erase everything');

  expect(await screen.findByText('Welcome to Wakemile')).toBeOnTheScreen();
  expect(userDatabase.exec('SELECT * FROM blood_pressure_tags')).toEqual([]);
  expect(await services.keyValueStorage.getItem('settings')).toBeNull();
});
