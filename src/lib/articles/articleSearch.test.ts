import fc from 'fast-check';
import {createArticles} from '../../i18n/locales/en/articles/allArticles';
import {createFormatter} from '../format/createFormatter';
import {
  createArticleSearch,
  toPlainText,
  type ArticleSearch,
} from './articleSearch';
import type {TextSegment} from './highlight';

let searchArticles: ArticleSearch;

beforeAll(async () => {
  searchArticles = await createArticleSearch(
    createArticles(
      createFormatter({unitSystem: 'metric', uses24HourClock: true}),
    ),
  );
});

function listMatchedTexts(segments: TextSegment[]) {
  return segments
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);
}

test.each([
  ['a title', 'sleep need', 'sleepNeed'],
  ['a prefix', 'recov', 'recovery'],
  ['a missing letter', 'blod presure', 'bloodPressure'],
  ['transposed letters', 'recvoery', 'recovery'],
  ['a word of the body', 'RMSSD', 'hrv'],
  ['a question', 'what is my strain?', 'strain'],
  ['an unknown word', 'bedtime xylophone', 'bedtime'],
  ['an author', 'Kitamura debt', 'sleepBalance'],
])('a query with %s ranks its article first', (_, query, expectedId) => {
  expect(searchArticles(query)[0].article.id).toBe(expectedId);
});

test('an excerpt highlights the word that a typo matched', () => {
  expect(listMatchedTexts(searchArticles('hypnogrm')[0].excerpt)).toEqual([
    'hypnogram',
  ]);
});

test('a title highlights the whole word of a prefix', () => {
  expect(listMatchedTexts(searchArticles('bedt')[0].title)).toEqual([
    'bedtime',
  ]);
});

test.each(['', '   ', 'xylophone', '(*['])(
  'the query "%s" matches nothing',
  query => {
    expect(searchArticles(query)).toEqual([]);
  },
);

test('a correctly spelled word matches no similar word', () => {
  const texts = searchArticles('rest').flatMap(match =>
    listMatchedTexts([...match.title, ...match.excerpt]),
  );
  expect(texts.filter(text => !/^rest/i.test(text))).toEqual([]);
});

test('no query throws', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), query =>
      Array.isArray(searchArticles(query)),
    ),
    {seed: 1},
  );
});

test('plain text holds no Markdown syntax', () => {
  expect(
    toPlainText(
      '## Title\n\n- **Bold** [link](#id)\n\n| a | b |\n|---|---|\n| c | d |\n> e',
    ),
  ).toBe('Bold link c: d. e');
});
