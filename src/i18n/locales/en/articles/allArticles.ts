import {createArticleValues} from '../../../../lib/articles/articleValues';
import {interpolateValues} from '../../../../lib/articles/interpolateValues';
import type {Formatter} from '../../../../lib/format/createFormatter';
import type {Article} from '../../../../models/article';
import {BODY_ARTICLES} from './bodyArticles';
import {RECOVERY_ARTICLES} from './recoveryArticles';
import {ROUTE_ARTICLES} from './routeArticles';
import {SLEEP_ARTICLES} from './sleepArticles';
import {TRAINING_ARTICLES} from './trainingArticles';
import {WORKOUT_ARTICLES} from './workoutArticles';

/** Their bodies hold `{{placeholders}}` for the code's constants. */
export const ARTICLE_TEMPLATES: readonly Article[] = [
  ...RECOVERY_ARTICLES,
  ...TRAINING_ARTICLES,
  ...SLEEP_ARTICLES,
  ...BODY_ARTICLES,
  ...WORKOUT_ARTICLES,
  ...ROUTE_ARTICLES,
];

/** The articles in the user's units and clock. */
export function createArticles(formatter: Formatter): Article[] {
  const values = createArticleValues(formatter);
  return ARTICLE_TEMPLATES.map(template => ({
    ...template,
    body: interpolateValues(template.body, values),
  }));
}
