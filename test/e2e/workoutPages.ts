import type {Page} from 'playwright-core';
import type {LocalDate} from '../../src/models/localDate';
import {pressTab} from './previewPage';

/** The synthetic workouts, at the default preview time. */
export const WORKOUT_DATES = {
  run: '2027-01-10',
  poolSwim: '2027-01-09',
  withoutHeartRate: '2027-01-08',
  ride: '2027-01-07',
  treadmillRun: '2027-01-06',
  nineDayOldRun: '2027-01-03',
  intervalRun: '2027-01-01',
};

/** Opens a workout's detail screen from the list. The tab bar must be visible. */
export async function openWorkout(page: Page, date: LocalDate): Promise<void> {
  await pressTab(page, 'Workouts');
  await page.getByTestId(`workout-${date}`).first().click();
  await page.getByRole('button', {name: 'Recap film'}).waitFor();
}
