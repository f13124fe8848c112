import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {renderApp} from '../../../test/renderApp';
import {DAY_MS, HOUR_MS} from '../../lib/time/durations';
import {navigationRef} from '../../navigation/navigationRef';
import {syncHealth} from '../../store/health/syncHealth';

function createReading(dayAge, systolic, diastolic) {
  return {
    id: `reading-${dayAge}`,
    source: 'cuff',
    utcOffsetMin: 0,
    timeMs: TEST_NOW_MS - HOUR_MS - dayAge * DAY_MS,
    systolic,
    diastolic,
  };
}

const READINGS = [
  createReading(0, 120, 80),
  createReading(1, 130, 84),
  createReading(10, 140, 91),
];

async function openBloodPressure(bloodPressureReadings = READINGS) {
  const services = await createTestServices({
    healthSource: new FakeHealthSource({bloodPressureReadings}),
  });
  const store = await renderApp(services);
  fireEvent.press(await screen.findByRole('tab', {name: 'Body'}));
  fireEvent.press(await screen.findByRole('tab', {name: 'Blood pressure'}));
  return {services, store};
}

function findReadingRow(dayLabel) {
  return screen.findByRole('button', {name: new RegExp(`^${dayLabel},`)});
}

function findAverage(dayCount) {
  return screen.findByRole('button', {
    name: new RegExp(`^${dayCount}-day average`),
  });
}

async function typeTag(text) {
  fireEvent.press(await findReadingRow('Today'));
  fireEvent.changeText(screen.getByLabelText('New tag'), text);
}

async function addTag(text) {
  await typeTag(text);
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  await screen.findByRole('checkbox', {name: text});
}

test('the averages cover 30 and 7 days', async () => {
  await openBloodPressure();

  expect(await findAverage(30)).toHaveTextContent(/130\/85/);
  expect(await findAverage(7)).toHaveTextContent(/125\/82/);
});

test('an invalid reading is flagged and excluded', async () => {
  await openBloodPressure([...READINGS, createReading(2, 70, 150)]);

  expect(await findReadingRow('Sun 10 Jan')).toHaveTextContent(/Invalid/);
  expect(await findAverage(30)).toHaveTextContent(/130\/85/);
});

test('after a long break the window ends at the latest reading', async () => {
  await openBloodPressure([createReading(60, 120, 80)]);

  expect(await screen.findByText('15 Oct – 13 Nov 2026')).toBeOnTheScreen();
});

test('a store without readings explains how to add them', async () => {
  await openBloodPressure([]);

  expect(await screen.findByText('No cuff readings yet')).toBeOnTheScreen();
});

test('closing the editor saves the typed tag', async () => {
  await openBloodPressure();

  await addTag('sauna');

  expect(await findReadingRow('Today')).toHaveTextContent(/sauna/);
});

test('a tag filter changes the averages', async () => {
  await openBloodPressure();
  await addTag('sauna');

  fireEvent.press(screen.getByRole('checkbox', {name: 'sauna'}));

  expect(await findAverage(30)).toHaveTextContent(/120\/80/);
});

test('a tag filter stays selected on dates without that tag', async () => {
  await openBloodPressure([...READINGS, createReading(40, 150, 95)]);
  await addTag('sauna');
  fireEvent.press(screen.getByRole('checkbox', {name: 'sauna'}));

  fireEvent.press(screen.getByRole('button', {name: 'Earlier'}));

  expect(await screen.findByText('0 in these 30 days')).toBeOnTheScreen();
});

test('an earlier tag is suggested for another reading', async () => {
  await openBloodPressure();
  await addTag('sauna');

  fireEvent.press(await findReadingRow('Yesterday'));

  expect(
    await screen.findByRole('button', {name: 'Add sauna'}),
  ).toBeOnTheScreen();
});

test('removing the last use of the filtered tag clears the filter', async () => {
  await openBloodPressure();
  await addTag('sauna');
  fireEvent.press(screen.getByRole('checkbox', {name: 'sauna'}));

  fireEvent.press(await findReadingRow('Today'));
  fireEvent.press(screen.getByRole('button', {name: 'Remove sauna'}));

  expect(await screen.findByText('3 in these 30 days')).toBeOnTheScreen();
});

test('a tag survives a re-sync that changes the record id', async () => {
  const {services, store} = await openBloodPressure();
  await addTag('sauna');

  services.healthSource.deleteRecords('bloodPressureReadings', [
    READINGS[0].id,
  ]);
  services.healthSource.addRecords({
    bloodPressureReadings: [{...READINGS[0], id: 'new-id', systolic: 121}],
  });
  await act(() => store.dispatch(syncHealth()));
  await screen.findAllByText('121/80');

  expect(await findReadingRow('Today')).toHaveTextContent(/121\/80.*sauna/);
});

test('a failed save shows an error and keeps the text', async () => {
  const {services} = await openBloodPressure();
  await typeTag('sauna');
  services.sqlDriver.databases.user.run('PRAGMA query_only = ON');

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('sauna')).toBeOnTheScreen();
});

test('a tag over the length limit shows the limit', async () => {
  await openBloodPressure();
  await typeTag('x'.repeat(31));

  fireEvent.press(screen.getByRole('button', {name: 'Add tag'}));

  expect(await screen.findByText(/up to 30 characters/)).toBeOnTheScreen();
});

test('Report opens the upgrade sheet on the free tier', async () => {
  await openBloodPressure();

  fireEvent.press(await screen.findByRole('button', {name: 'Report'}));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Upgrade',
    params: {feature: 'reports'},
  });
});
