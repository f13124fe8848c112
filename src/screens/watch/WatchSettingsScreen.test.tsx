import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestServices} from '../../../test/createTestServices';
import {FakeWatch} from '../../../test/fakes/fakeWatch';
import {grantPremium} from '../../../test/grantPremium';
import {renderApp} from '../../../test/renderApp';

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
}

async function openWatchSettings({isPremium}) {
  const watch = new FakeWatch('reachable');
  const store = await renderApp(await createTestServices({watch}));
  if (isPremium) {
    act(() => grantPremium(store));
  }
  await pressButtons('App settings', /Apple Watch/);
  return watch;
}

const expectPremium = (watch, expected) =>
  waitFor(() =>
    expect(watch.queuedMessage.context.premium).toMatchObject(expected),
  );

test('the status follows the watch', async () => {
  const watch = await openWatchSettings({isPremium: false});
  await screen.findByText('Connected');
  act(() => watch.setStatus('notPaired'));

  expect(await screen.findByText('No Apple Watch paired')).toBeOnTheScreen();
});

test('a free user cannot reach the page editor', async () => {
  await openWatchSettings({isPremium: false});
  await pressButtons(/Make your own pages/);

  expect(await screen.findByText(/Restore/)).toBeOnTheScreen();
  expect(screen.queryByText('On this page')).toBeNull();
});

test('an edited page shows in the preview and reaches the watch', async () => {
  const watch = await openWatchSettings({isPremium: true});
  await pressButtons(
    /Page 1/,
    'Remove Distance',
    'Calories',
    'Move Calories up',
  );

  expect(
    screen.getByLabelText(
      'Watch page showing Time, Pace, Calories, Heart rate',
    ),
  ).toBeOnTheScreen();
  await expectPremium(watch, {
    pages: [['duration', 'pace', 'energy', 'heartRate']],
  });
});

test('the last of two pages can be deleted', async () => {
  const watch = await openWatchSettings({isPremium: true});
  await pressButtons('Add a page');
  await expectPremium(watch, {pages: [expect.any(Array), expect.any(Array)]});
  await pressButtons('Delete this page');

  await expectPremium(watch, {pages: [expect.any(Array)]});
});

test('an edited pace range reaches the watch', async () => {
  const watch = await openWatchSettings({isPremium: true});
  await pressButtons(/^Run/);
  fireEvent.press(await screen.findByRole('tab', {name: 'Pace'}));
  await pressButtons('Decrease Fastest');

  await expectPremium(watch, {
    targetRanges: [{sport: 'run', text: '5:25–6:00\u00A0/km'}],
  });
});

test('Settings has no watch row on a platform without a watch app', async () => {
  const services = await createTestServices();
  services.watch.isSupported = false;
  await renderApp(services);
  await pressButtons('App settings');
  await screen.findByText('Notifications');

  expect(screen.queryByText('Apple Watch')).toBeNull();
});
