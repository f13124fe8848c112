import type {Article} from '../../models/article';
import {createTheme} from '../../themes/palette';
import {parseArticleId} from './articleLinks';
import {interpolateValues} from './interpolateValues';
import {renderArticlePage} from './renderArticlePage';

const theme = createTheme('dark', 'green');

function renderPage(overrides: Partial<Article>) {
  const article: Article = {
    id: 'a',
    category: 'sleep',
    title: 'Title',
    summary: 'Summary',
    metricKeys: [],
    body: '',
    sources: [],
    ...overrides,
  };
  return renderArticlePage(
    article,
    {sources: 'Sources', disclaimer: ''},
    {theme, fontScale: 1.5, bottomInset: 0},
  );
}

test('each heading starts a section', () => {
  expect(renderPage({body: '\n## One\n\na\n\n## Two\n\nb'})).toContain(
    '<p>a</p>\n</section><section><h2>Two</h2>',
  );
});

test('a link to an article resolves to its id', () => {
  const [, url] = renderPage({body: '[HRV](#hrv)'}).match(/<a href="([^"]+)"/)!;
  expect(parseArticleId(url)).toBe('hrv');
});

test('a source URL is not an article link', () => {
  expect(parseArticleId('https://doi.org/10.2196/17118')).toBeNull();
});

test('a title is escaped', () => {
  expect(renderPage({title: '<b>'})).toContain('<h1>&lt;b&gt;</h1>');
});

test('the page uses the theme', () => {
  expect(renderPage({})).toContain(`background: ${theme.colors.screen}`);
});

test('the page follows the text size', () => {
  expect(renderPage({})).toContain('font-size: 24px');
});

test('an unknown placeholder throws with its name', () => {
  expect(() => interpolateValues('{{dayCount}}', {})).toThrow('dayCount');
});
