import MiniSearch from 'minisearch';
import type {Article} from '../../models/article';
import {extractExcerpt, highlightTerms, type TextSegment} from './highlight';

export const MAX_QUERY_LENGTH = 80;
const MAX_RESULT_COUNT = 12;
const INDEX_CHUNK_LENGTH = 2;
const MIN_FUZZY_TERM_LENGTH = 4;
/** Edits for each letter of a term. */
const MAX_EDIT_RATIO = 0.2;
const MAX_EDIT_COUNT = 2;
const STOP_WORDS = new Set(
  'an and are as at by do does for how in is it my of on or than that the to what why you your'.split(
    ' ',
  ),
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

/** Drops headings and Markdown syntax. A row of a two-column table becomes a sentence. */
export function toPlainText(markdown: string): string {
  return markdown
    .replace(/^#.*$|^\|.*\n[-|]+$|^[->] /gm, '')
    .replace(/^\| (.+) \| (.+?)\.? \|$/gm, '$1: $2.')
    .replace(/\[([^\]]+)\]\([^)]+\)/g, '$1')
    .replace(/\*+/g, '')
    .replace(/\n+/g, ' ')
    .trim();
}

/** Lower-case words and numbers, without stop words and single letters. */
function listSearchTerms(text: string): string[] {
  return (text.toLowerCase().match(/[a-z0-9]{2,}|\d/g) ?? []).filter(
    term => !STOP_WORDS.has(term),
  );
}

/**
 * Builds the index in steps that leave the UI responsive. The search matches
 * prefixes and typos, and returns the articles that match the most terms, best first.
 */
export async function createArticleSearch(
  articles: readonly Article[],
): Promise<ArticleSearch> {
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
  const indexedTerms = new Set<string>();
  const index = new MiniSearch<IndexedArticle>({
    fields: ['title', 'summary', 'text'],
    tokenize: listSearchTerms,
    processTerm: term => {
      indexedTerms.add(term);
      return term;
    },
    searchOptions: {
      processTerm: term => term,
      boost: {title: 6, summary: 2},
      prefix: true,
      // An indexed term is no typo: "rest" must not match "best".
      fuzzy: term =>
        term.length >= MIN_FUZZY_TERM_LENGTH &&
        !indexedTerms.has(term) &&
        MAX_EDIT_RATIO,
      maxFuzzy: MAX_EDIT_COUNT,
    },
  });
  await index.addAllAsync(documents, {chunkSize: INDEX_CHUNK_LENGTH});

  return query => {
    const results = index.search(query.slice(0, MAX_QUERY_LENGTH));
    const maxTermCount = Math.max(
      ...results.map(result => result.queryTerms.length),
    );
    return results
      .filter(result => result.queryTerms.length === maxTermCount)
      .slice(0, MAX_RESULT_COUNT)
      .map(({id, terms}) => ({
        article: articles[id],
        title: highlightTerms(documents[id].title, terms),
        excerpt: highlightTerms(
          extractExcerpt(documents[id].text, terms),
          terms,
        ),
      }));
  };
}
