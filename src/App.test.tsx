import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createTestServices} from '../test/createTestServices';
import {renderApp} from '../test/renderApp';
import {App} from './App';
import {navigationRef} from './navigation/navigationRef';

test('a database from a newer version asks for an update', async () => {
  const services = await createTestServices();
  services.sqlDriver.databases.user.run('PRAGMA user_version = 99');

  render(<App services={services} />);

  expect(await screen.findByText('Update Wakemile')).toBeOnTheScreen();
});

test('a failed start succeeds on retry', async () => {
  const services = await createTestServices();
  jest
    .spyOn(services.sqlDriver, 'open')
    .mockRejectedValueOnce(new Error('disk full'));
  render(<App services={services} />);

  fireEvent.press(await screen.findByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Welcome to Wakemile')).toBeOnTheScreen();
});

test('a render error is recorded and shows the failure screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createTestServices();
  const store = await renderApp(services);
  await screen.findByText('No health data yet');
  services.components.Gradient = () => {
    throw new Error('render failed');
  };

  await act(async () =>
    store.dispatch({
      type: 'settings/settingsChanged',
      payload: {accent: 'red'},
    }),
  );

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(
    services.crashReporter.records.map(record => record.context),
  ).toContain('render');
});

test.each([
  [{screen: 'sleep'}, 'Body'],
  [{screen: 'workout', workoutId: 'workout-1'}, 'WorkoutDetail'],
])('a tap on a notification for %j opens %s', async (target, routeName) => {
  const services = await createTestServices();
  await renderApp(services);
  await screen.findByText('No health data yet');

  await act(async () => services.notifications.presses.emit(target));

  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
});

test('a tap on a widget returns to Today', async () => {
  const services = await createTestServices();
  await renderApp(services);
  await screen.findByText('No health data yet');
  await act(async () => navigationRef.navigate('HeartRateSettings'));

  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
  await act(async () => handleUrl({url: 'wakemile://today'}));

  expect(navigationRef.getCurrentRoute().name).toBe('Today');
});
