import type {Page} from 'playwright-core';
import {pressTab} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

/** Makes every read of the health database hang or fail, and empties the query cache. */
function interceptHealthReads(
  page: Page,
  outcome: 'pending' | 'failed',
): Promise<void> {
  return page.evaluate(isFailing => {
    window.wakemile.store.dispatch((dispatch, _, {databases}) => {
      databases.health.execute = () =>
        isFailing
          ? Promise.reject(new Error('SQLITE_IOERR'))
          : new Promise(() => undefined);
      dispatch({type: 'api/resetApiState'});
    });
  }, outcome === 'failed');
}

function createQueryStateScene(
  name: string,
  outcome: 'pending' | 'failed',
): Scene {
  return {
    name,
    options: {days: 3},
    async run(page, capture) {
      await interceptHealthReads(page, outcome);
      await capture('today');
      await pressTab(page, 'Body');
      await capture('sleep');
      await pressTab(page, 'Blood pressure');
      await capture('pressure');
      await pressTab(page, 'Workouts');
      await capture('workouts');
      await page.evaluate(() =>
        window.wakemile.navigation.navigate('Trend', {metricKey: 'hrv'}),
      );
      await capture('trend');
      await page.evaluate(() =>
        window.wakemile.navigation.navigate('WorkoutDetail', {
          workoutId: 'workout-2',
        }),
      );
      await capture('workout');
    },
  };
}

export const scenes: Scene[] = [
  createQueryStateScene('loading', 'pending'),
  createQueryStateScene('storage-error', 'failed'),
];
