import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createPositions} from '../../../test/createTestRoute';
import {createTestServices} from '../../../test/createTestServices';
import {renderApp} from '../../../test/renderApp';
import {MAX_GPX_FILE_SIZE_BYTES} from '../../lib/gpx/readGpxParts';
import {generateGpxChunks} from '../../lib/gpx/writeGpx';
import {navigationRef} from '../../navigation/navigationRef';
import {routesApi} from '../../store/routes/routesApi';

const TWO_PART_BYTES = Buffer.from(
  [
    ...generateGpxChunks([
      {name: 'Short', points: createPositions([0, 0], [500, 0])},
      {name: 'Long', points: createPositions([5000, 0], [9000, 0])},
    ]),
  ].join(''),
);

async function pickFile(overrides) {
  const services = await createTestServices();
  services.files.pickedFile = {
    name: 'trip.gpx',
    sizeBytes: 1000,
    readBytes: async () => TWO_PART_BYTES,
    ...overrides,
  };
  const store = await renderApp(services);
  fireEvent.press(await screen.findByRole('tab', {name: 'Map'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Import GPX'}));
  return store;
}

async function importSelectedPart(store) {
  fireEvent.press(
    await screen.findByRole('button', {name: 'Import this part'}),
  );
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('RoutePreview'),
  );
  return store
    .dispatch(
      routesApi.endpoints.listRouteSummaries.initiate(undefined, {
        subscribe: false,
      }),
    )
    .unwrap();
}

test('the longest part is the default', async () => {
  expect(await importSelectedPart(await pickFile())).toMatchObject([
    {name: 'Long', routeType: 'gpx'},
  ]);
});

test('another part can be chosen', async () => {
  const store = await pickFile();
  fireEvent.press(await screen.findByRole('radio', {name: /Short/}));
  expect(await importSelectedPart(store)).toMatchObject([{name: 'Short'}]);
});

test('an oversized file has its own message', async () => {
  await pickFile({sizeBytes: MAX_GPX_FILE_SIZE_BYTES + 1});
  expect(
    await screen.findByText('This file is larger than 50 MB'),
  ).toBeOnTheScreen();
});

test('a file that cannot be read is not blamed on its content', async () => {
  await pickFile({readBytes: () => Promise.reject(new Error('ENOENT'))});
  expect(await screen.findByText('This file wouldn’t open')).toBeOnTheScreen();
});
