import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestPoi, createTestRoute} from '../../../test/createTestRoute';
import {
  createMapServices,
  openMapTab,
  pressButton,
} from '../../../test/openMapTab';
import {reversePath} from '../../lib/routes/reversePath';
import {navigationRef} from '../../navigation/navigationRef';
import {SUNSET_REMINDER_ID} from '../../store/loops/sunsetReminder';
import {routesApi} from '../../store/routes/routesApi';
import {updateSettings} from '../../store/settings/settingsSlice';

const ROUTE = createTestRoute({
  pois: [
    {
      ...createTestPoi({category: 'viewpoint', name: 'Lookout'}),
      distanceFromStartM: 2000,
    },
  ],
});

let services;
let store;

beforeEach(async () => {
  services = await createMapServices(jest.fn());
  store = await openMapTab(services);
  await store.dispatch(
    updateSettings({manualSpeedsMps: {run: 3, walk: null, ride: null}}),
  );
});

function openUnsavedRoute() {
  act(() => navigationRef.navigate('RoutePreview', {route: ROUTE}));
}

async function openSavedRoute() {
  await store.dispatch(routesApi.endpoints.saveRoute.initiate(ROUTE));
  await pressButton('Routes');
  await pressButton(/^River loop/);
}

function readStoredRoute() {
  return store
    .dispatch(
      routesApi.endpoints.getRoute.initiate(ROUTE.id, {
        forceRefetch: true,
        subscribe: false,
      }),
    )
    .unwrap();
}

test('a reversed loop is saved in the direction on screen', async () => {
  openUnsavedRoute();
  await pressButton('Reverse');
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Rename'});

  expect(await readStoredRoute()).toEqual(reversePath(ROUTE));
  expect(screen.queryByText(/Reversed/)).toBeNull();
});

test('reversing a saved route navigates it backwards and leaves it unchanged', async () => {
  await openSavedRoute();
  await pressButton('Reverse');
  await pressButton('Navigate');

  await waitFor(() =>
    expect(store.getState().guidance.session.route.polyline).toBe(
      reversePath(ROUTE).polyline,
    ),
  );
  expect(await readStoredRoute()).toEqual(ROUTE);
});

test('a new name shows in the list', async () => {
  await openSavedRoute();
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Sunday hills');
  await pressButton('Save');
  await screen.findByRole('heading', {name: 'Sunday hills'});
  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: /^Sunday hills/}),
  ).toBeVisible();
});

test('a blank name is refused beside the field', async () => {
  await openSavedRoute();
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Route name'), ' ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the route a name.');
});

test('deleting the last route returns to the empty list', async () => {
  await openSavedRoute();
  await pressButton('Delete');
  await pressButton('Delete route');

  expect(await screen.findByText('No saved routes yet')).toBeVisible();
});

test('sharing hands over a GPX file and then removes it', async () => {
  openUnsavedRoute();
  await pressButton('Share GPX');
  await waitFor(() =>
    expect([
      services.files.sharedFiles.length,
      services.files.temporaryFiles.size,
    ]).toEqual([1, 0]),
  );
  const [{fileName, chunks}] = services.files.sharedFiles;

  expect(fileName).toBe('River-loop.gpx');
  expect(
    Buffer.concat(chunks)
      .toString()
      .match(/<trkpt/g),
  ).toHaveLength(5);
});

test('a sunset reminder is scheduled, and its route is saved', async () => {
  openUnsavedRoute();
  await pressButton(/^Remind me at 15:1\d/);
  await screen.findByRole('button', {name: 'Rename'});
  const {timeMs, body} =
    services.notifications.scheduled.get(SUNSET_REMINDER_ID);

  expect(new Date(timeMs).toISOString()).toMatch(/^2027-01-12T15:1\d/);
  expect(body).toContain('Lookout');
});

test('a reminder is still set when the preview opens again', async () => {
  await openSavedRoute();
  await pressButton(/^Remind me/);
  await screen.findByRole('button', {name: /^Cancel the/});
  await pressButton('Back');
  await pressButton(/^River loop/);

  expect(
    await screen.findByRole('button', {name: /^Cancel the/}),
  ).toBeVisible();
});

test('a reminder can be cancelled', async () => {
  openUnsavedRoute();
  await pressButton(/^Remind me/);
  await pressButton(/^Cancel the/);

  await waitFor(() =>
    expect(services.notifications.scheduled.has(SUNSET_REMINDER_ID)).toBe(
      false,
    ),
  );
});

test('a reminder without the permission explains itself', async () => {
  services.permissions.statuses.notifications = 'blocked';
  openUnsavedRoute();
  await pressButton(/^Remind me/);

  expect(
    await screen.findByText(/^Reminders need notifications/),
  ).toBeVisible();
});
