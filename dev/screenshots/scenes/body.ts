import type {Page} from 'playwright-core';
import {findText, pressButton, pressTab} from '../../../test/e2e/previewPage';
import type {Scene} from '../scene';

const SECTIONS = {sleep: 'Sleep', stress: 'Stress', pressure: 'Blood pressure'};

function createSectionsScene(name: string, options: Scene['options']): Scene {
  return {
    name,
    options,
    async run(page, capture) {
      await pressTab(page, 'Body');
      for (const [stateName, tabName] of Object.entries(SECTIONS)) {
        await pressTab(page, tabName);
        await capture(stateName);
      }
    },
  };
}

async function captureTags(
  page: Page,
  capture: (stateName: string) => Promise<void>,
): Promise<void> {
  await page.getByTestId('blood-pressure-reading').first().click();
  await pressButton(page, 'Add coffee');
  await pressButton(page, 'Add left arm');
  await capture('tag-editor');
  await pressButton(page, 'Done');
  await capture('pressure');
  await pressButton(page, 'Show all readings');
  await capture('readings');
}

export const scenes: Scene[] = [
  {
    name: 'body',
    options: {tier: 'premium'},
    async run(page, capture) {
      await pressTab(page, 'Body');
      await capture('sleep');
      await pressButton(page, 'Choose a day');
      await capture('calendar');
      await pressButton(page, 'Close');
      await pressButton(page, 'All nights');
      await capture('nights');
      await pressButton(page, 'Mon 11 Jan');
      await pressTab(page, 'Stress');
      await findText(page, 'Tense stretches');
      await capture('stress');
      await page.getByRole('radio', {name: 'Sunday 10 January'}).click();
      await capture('stress-workout');
      await pressTab(page, 'Sleep');
      await page.getByRole('radio', {name: 'Friday 8 January'}).click();
      await capture('nap');
      await pressTab(page, 'Blood pressure');
      await captureTags(page, capture);
    },
  },
  createSectionsScene('body-free', {locale: 'en-US', days: 30}),
  createSectionsScene('body-learning', {scenario: 'threeNights'}),
  createSectionsScene('body-empty', {scenario: 'noSleepTracker', days: 20}),
  createSectionsScene('body-denied', {scenario: 'accessDenied'}),
  createSectionsScene('body-missing-night', {
    scenario: 'noDataLastNight',
    days: 20,
  }),
  {
    name: 'trends',
    options: {days: 400},
    async run(page, capture) {
      await pressTab(page, 'Body');
      await pressButton(page, 'Trends');
      for (const [metricName, periodName] of [
        ['Recovery', 'Month'],
        ['Strain', 'Month'],
        ['Time asleep', 'Week'],
        ['Night HRV', 'Year'],
        ['Resting heart rate', 'All'],
      ]) {
        await page
          .getByRole('checkbox', {name: metricName, exact: true})
          .click();
        await pressTab(page, periodName);
        await findText(page, 'Highest');
        await capture(
          `${metricName}-${periodName}`.toLowerCase().replaceAll(' ', '-'),
        );
      }
    },
  },
];
