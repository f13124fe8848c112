import {createArticleValues} from '../../../../lib/articles/articleValues';
import {PLACEHOLDER_PATTERN} from '../../../../lib/articles/interpolateValues';
import {createFormatter} from '../../../../lib/format/createFormatter';
import {METRIC_KEYS} from '../../../../models/metricKey';
import {ARTICLE_TEMPLATES, createArticles} from './allArticles';

const FORMATTER = createFormatter({
  unitSystem: 'metric',
  uses24HourClock: true,
});
const ARTICLE_VALUES = createArticleValues(FORMATTER);
const ARTICLES = createArticles(FORMATTER);
const ARTICLE_IDS = ARTICLES.map(article => article.id);
/** The ends of a score's scale, and the distance of a swim pace. */
const ALLOWED_LITERALS = ['0', '100'];

test.each(METRIC_KEYS)('the metric %s has exactly one article', metricKey => {
  expect(
    ARTICLES.filter(article => article.metricKeys.includes(metricKey)),
  ).toHaveLength(1);
});

test('article ids are unique', () => {
  expect(new Set(ARTICLE_IDS).size).toBe(ARTICLES.length);
});

test('every article value is used by an article', () => {
  const usedNames = ARTICLE_TEMPLATES.flatMap(({body}) =>
    [...body.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name),
  );
  expect(new Set(usedNames)).toEqual(new Set(Object.keys(ARTICLE_VALUES)));
});

test('no article value derives from a missing constant', () => {
  expect(
    Object.entries(ARTICLE_VALUES).filter(([, value]) =>
      /NaN|undefined/.test(String(value)),
    ),
  ).toEqual([]);
});

test.each([
  ['bloodPressureTimeOfDay', /4:00\sam–11:59\sam/],
  ['sleepDuration', /between 10\spm and 6\sam/],
  ['poiVisits', /within \*\*197\sft\*\*/],
])(
  'the article %s follows imperial units and the 12-hour clock',
  (id, expectedText) => {
    const articles = createArticles(
      createFormatter({unitSystem: 'imperial', uses24HourClock: false}),
    );
    expect(articles.find(article => article.id === id).body).toMatch(
      expectedText,
    );
  },
);

describe.each(ARTICLE_TEMPLATES)('the article $id', ({body, sources}) => {
  test('has the method, research and limits sections', () => {
    expect(body.match(/^## .+/gm)).toEqual([
      '## How it is built',
      '## The research',
      '## Limits',
    ]);
  });

  test('states its method with placeholders, not numeric literals', () => {
    const [methodSection] = body.split('## The research');
    const literals =
      methodSection.replace(PLACEHOLDER_PATTERN, '').match(/\d+/g) ?? [];
    expect(
      literals.filter(literal => !ALLOWED_LITERALS.includes(literal)),
    ).toEqual([]);
  });

  test('links only to existing articles', () => {
    const targets = [...body.matchAll(/\]\(#?([^)]*)\)/g)].map(([, id]) => id);
    expect(ARTICLE_IDS).toEqual(expect.arrayContaining(targets));
  });

  test('cites a source', () => {
    expect(sources).not.toHaveLength(0);
  });
});
