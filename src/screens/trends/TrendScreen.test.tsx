import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../test/createTestServices';
import {FakeHealthSource} from '../../../test/fakes/fakeHealthSource';
import {createSteadyNights} from '../../../test/fixtures/steadyNights';
import {renderApp} from '../../../test/renderApp';
import {HOUR_MS} from '../../lib/time/durations';
import {navigationRef} from '../../navigation/navigationRef';

async function openTrend(metricKey, nightCount) {
  await renderApp(
    await createTestServices({
      healthSource: new FakeHealthSource(
        createSteadyNights(TEST_NOW_MS - HOUR_MS, nightCount),
      ),
    }),
  );
  await screen.findByRole('tab', {name: 'Body'});
  act(() => navigationRef.navigate('Trend', {metricKey}));
}

test('the latest value is set against its baseline range', async () => {
  await openTrend('hrv', 14);

  expect(
    await screen.findByText(
      /Today: 60\sms, within your usual 57\sms to 63\sms/,
    ),
  ).toBeOnTheScreen();
});

test('a score that is still learning has an empty state', async () => {
  await openTrend('recovery', 3);

  expect(await screen.findByText('Nothing for these dates')).toBeOnTheScreen();
});

test('the pager moves back by the length of the period', async () => {
  await openTrend('hrv', 14);
  await screen.findByText('Highest');

  fireEvent.press(screen.getByRole('tab', {name: 'Week'}));
  fireEvent.press(screen.getByRole('button', {name: 'Earlier'}));

  expect(await screen.findByText('30 Dec 2026 – 5 Jan 2027')).toBeOnTheScreen();
});
