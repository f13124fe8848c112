import MiniSearch from 'minisearch';
import type {Article} from '../../models/article';
import {extractExcerpt, highlightTerms, type TextSegment} from './highlight';

export const MAX_QUERY_LENGTH = 80;
const MAX_RESULT_COUNT = 12;
const MIN_FUZZY_TERM_LENGTH = 4;
const STOP_WORDS = new Set(
  'a an and are do does how i is it my of the to what why'.split(' '),
);

export interface ArticleMatch {
  article: Article;
  title: TextSegment[];
  excerpt: TextSegment[];
}

export type ArticleSearch = (query: string) => ArticleMatch[];

interface IndexedArticle {
  id: number;
  title: string;
  summary: string;
  text: string;
}

/** Drops headings, which all articles share, and the Markdown syntax that articles use. */
export function toPlainText(markdown: string): string {
  return markdown
    .replace(/^#.*$|^[-| ]+$|^[->] /gm, '')
    .replace(/\[([^\]]+)\]\([^)]+\)/g, '$1')
    .replace(/\*+/g, '')
    .replace(/[\s|]+/g, ' ')
    .trim();
}

function normalizeTerm(term: string): string | null {
  const lowerCaseTerm = term.toLowerCase();
  return STOP_WORDS.has(lowerCaseTerm) ? null : lowerCaseTerm;
}

/** Builds the index once; the returned search matches prefixes and typos, best first. */
export function createArticleSearch(
  articles: readonly Article[],
): ArticleSearch {
  const documents = articles.map(({title, summary, body, sources}, id) => ({
    id,
    title,
    summary,
    text: [
      summary,
      toPlainText(body),
      ...sources.map(source => source.citation),
    ].join(' '),
  }));
  const index = new MiniSearch<IndexedArticle>({
    fields: ['title', 'summary', 'text'],
    processTerm: normalizeTerm,
    searchOptions: {
      boost: {title: 6, summary: 2},
      combineWith: 'AND',
      prefix: true,
      // The edit distance is a fraction of the term's length; short terms would match anything.
      fuzzy: term => term.length >= MIN_FUZZY_TERM_LENGTH && 0.25,
      maxFuzzy: 2,
    },
  });
  index.addAll(documents);

  return query =>
    index
      .search(query.slice(0, MAX_QUERY_LENGTH))
      .slice(0, MAX_RESULT_COUNT)
      .map(({id, terms}) => ({
        article: articles[id],
        title: highlightTerms(documents[id].title, terms),
        excerpt: highlightTerms(
          extractExcerpt(documents[id].text, terms),
          terms,
        ),
      }));
}
