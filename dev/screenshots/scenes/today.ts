import kebabCase from 'lodash/kebabCase';
import {HEALTH_SCENARIOS} from '../../health/scenarios';
import type {Scene} from '../scene';

export const scenes: Scene[] = [
  ...HEALTH_SCENARIOS.map((scenario): Scene => ({
    name: `today-${kebabCase(scenario)}`,
    options: {scenario, tier: 'premium', days: 45},
    run: (_, capture) => capture('premium'),
  })),
  {
    name: 'today-free',
    options: {locale: 'en-US'},
    async run(page, capture) {
      await capture('locked');
      await page.evaluate(() =>
        window.wakemile.store.dispatch({
          type: 'settings/settingsChanged',
          payload: {areRingScoresVisible: false, accent: 'purple'},
        }),
      );
      await capture('scores-hidden');
      await page.evaluate(() =>
        window.wakemile.store.dispatch({
          type: 'healthSync/healthImportProgressed',
          payload: 0.42,
        }),
      );
      await capture('importing');
      await page.evaluate(() =>
        window.wakemile.store.dispatch({type: 'healthSync/healthSyncFailed'}),
      );
      await capture('sync-failed');
    },
  },
];
