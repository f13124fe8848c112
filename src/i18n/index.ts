import {createInstance} from 'i18next';
import articles from './locales/en/articles.json';
import bloodPressure from './locales/en/bloodPressure.json';
import body from './locales/en/body.json';
import common from './locales/en/common.json';
import companion from './locales/en/companion.json';
import drawing from './locales/en/drawing.json';
import dataExports from './locales/en/exports.json';
import flyover from './locales/en/flyover.json';
import gpx from './locales/en/gpx.json';
import guidance from './locales/en/guidance.json';
import map from './locales/en/map.json';
import notifications from './locales/en/notifications.json';
import onboarding from './locales/en/onboarding.json';
import pois from './locales/en/pois.json';
import premium from './locales/en/premium.json';
import recap from './locales/en/recap.json';
import routes from './locales/en/routes.json';
import settings from './locales/en/settings.json';
import today from './locales/en/today.json';
import workouts from './locales/en/workouts.json';

const englishResources = {
  articles,
  bloodPressure,
  body,
  common,
  companion,
  drawing,
  exports: dataExports,
  flyover,
  gpx,
  guidance,
  map,
  notifications,
  onboarding,
  pois,
  premium,
  recap,
  routes,
  settings,
  today,
  workouts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en: englishResources},
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not markup; code that builds a page escapes for itself.
  interpolation: {escapeValue: false},
});
