import type {Page} from 'playwright-core';
import {findText, pressButton, pressTab} from '../../../test/e2e/previewPage';
import {openWorkout, WORKOUT_DATES} from '../../../test/e2e/workoutPages';
import type {Scene} from '../scene';

function goBack(page: Page): Promise<void> {
  return page.evaluate(() => window.wakemile.navigation.goBack());
}

export const scenes: Scene[] = [
  {
    name: 'workouts',
    async run(page, capture) {
      await pressTab(page, 'Workouts');
      await findText(page, 'Last 7 days');
      await capture('list');
      await page.getByRole('checkbox', {name: 'Run'}).click();
      await capture('list-runs');
      await page.getByRole('checkbox', {name: 'All'}).click();
      await pressButton(page, 'Personal bests');
      await capture('bests');
      await goBack(page);

      await openWorkout(page, WORKOUT_DATES.run);
      await capture('detail-run');
      await pressButton(page, /^Split 3/);
      await capture('detail-split');
      await goBack(page);

      await openWorkout(page, WORKOUT_DATES.intervalRun);
      await page.getByRole('checkbox', {name: 'Laps'}).click();
      await pressTab(page, 'Pace');
      await pressButton(page, /^Lap 2/);
      await capture('detail-laps');
      await goBack(page);

      for (const name of [
        'ride',
        'poolSwim',
        'treadmillRun',
        'withoutHeartRate',
      ] as const) {
        await openWorkout(page, WORKOUT_DATES[name]);
        await capture(`detail-${name}`);
        await goBack(page);
      }

      await page.evaluate(() =>
        window.wakemile.navigation.navigate('WorkoutDetail', {
          workoutId: 'deleted',
        }),
      );
      await capture('detail-missing');
    },
  },
  {
    name: 'workouts-learning',
    options: {scenario: 'threeNights', offline: true},
    async run(page, capture) {
      await openWorkout(page, WORKOUT_DATES.run);
      await capture('detail-offline');
    },
  },
  {
    name: 'workouts-first',
    options: {days: 1},
    async run(page, capture) {
      await pressTab(page, 'Workouts');
      await page.evaluate(() => {
        const {services, store} = window.wakemile;
        services.healthSource.deleteRecords('workouts', ['workout-0']);
        store.dispatch({type: 'app/activated'});
      });
      await findText(page, 'No workouts yet');
      await capture('empty');
      await pressButton(page, 'About Workouts');
      await capture('articles');
      await pressButton(page, 'Close');
      await page.evaluate(() => {
        const {services, store} = window.wakemile;
        const startMs = Date.parse('2027-01-12T07:30:00+01:00');
        services.healthSource.addRecords({
          workouts: [
            {
              id: 'consent',
              source: 'com.strava',
              sport: 'run',
              startMs,
              endMs: startMs + 1_800_000,
              utcOffsetMin: 60,
              distanceM: 5_400,
              isTrackConsentRequired: true,
            },
          ],
        });
        store.dispatch({type: 'app/activated'});
      });
      await openWorkout(page, '2027-01-12');
      await capture('route-consent');
    },
  },
  {
    name: 'workouts-imperial',
    options: {locale: 'en-US', days: 30},
    async run(page, capture) {
      await pressTab(page, 'Workouts');
      await findText(page, 'Last 7 days');
      await capture('list');
      for (const name of ['run', 'poolSwim'] as const) {
        await openWorkout(page, WORKOUT_DATES[name]);
        await capture(`detail-${name}`);
        await page
          .getByRole('button', {name: /^(Split|Length) 4,/})
          .evaluate(row => row.scrollIntoView({block: 'center'}));
        await capture(`splits-${name}`);
        await goBack(page);
      }
    },
  },
  {
    name: 'workouts-long-history',
    options: {days: 500},
    async run(page, capture) {
      await pressTab(page, 'Workouts');
      await pressButton(page, 'Personal bests');
      await capture('bests');
    },
  },
  {
    name: 'workouts-denied',
    options: {scenario: 'accessDenied'},
    async run(page, capture) {
      await pressTab(page, 'Workouts');
      await capture('list');
      await pressButton(page, 'Personal bests');
      await capture('bests');
    },
  },
  {
    name: 'recap',
    options: {days: 30},
    async run(page, capture) {
      await openWorkout(page, WORKOUT_DATES.run);
      await pressButton(page, 'Recap film');
      await page.getByRole('button', {name: 'Play again'}).waitFor();
      await capture('run');
      await pressButton(page, 'Share film');
      await capture('encoding');
      await goBack(page);
      await goBack(page);

      await openWorkout(page, WORKOUT_DATES.poolSwim);
      await pressButton(page, 'Recap film');
      await page.getByRole('button', {name: 'Play again'}).waitFor();
      await capture('swim');
      await page
        .locator('iframe')
        .contentFrame()
        .locator('canvas')
        .evaluate(() => Reflect.deleteProperty(window, 'VideoEncoder'));
      await pressButton(page, 'Share film');
      await findText(page, 'Share picture');
      await capture('without-encoder');
    },
  },
];
