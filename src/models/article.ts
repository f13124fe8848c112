import type {MetricKey} from './metricKey';

export const ARTICLE_CATEGORIES = [
  'recovery',
  'sleep',
  'body',
  'workouts',
  'routes',
] as const;
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

export interface ArticleSource {
  citation: string;
  url: string;
}

export interface Article {
  id: string;
  category: ArticleCategory;
  title: string;
  /** One plain-text sentence. */
  summary: string;
  /** The displayed numbers that open this article. */
  metricKeys: MetricKey[];
  /** Markdown. */
  body: string;
  sources: ArticleSource[];
}
