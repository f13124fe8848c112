import escapeRegExp from 'lodash/escapeRegExp';
import maxBy from 'lodash/maxBy';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const EXCERPT_LENGTH = 110;
const EXCERPT_LEAD_LENGTH = 50;

function createTermPattern(terms: readonly string[]): RegExp {
  return new RegExp(`\\b(${terms.map(escapeRegExp).join('|')})\\b`, 'i');
}

/** Splits `text` at the whole-word occurrences of `terms`. */
export function highlightTerms(
  text: string,
  terms: readonly string[],
): TextSegment[] {
  // With one capture group, `split` puts the matches at the odd indexes.
  return text
    .split(createTermPattern(terms))
    .map((part, index) => ({text: part, isMatch: index % 2 === 1}))
    .filter(segment => segment.text !== '');
}

/** Whole words of `text` around the longest of `terms`, which is the most specific one. */
export function extractExcerpt(text: string, terms: readonly string[]): string {
  const longestTerm = maxBy(terms, term => term.length) ?? '';
  const matchIndex = text.search(createTermPattern([longestTerm]));
  const precedingText = text.slice(0, Math.max(0, matchIndex));
  const sentenceIndex = precedingText.includes('. ')
    ? precedingText.lastIndexOf('. ') + 2
    : 0;
  const isSentenceStart = matchIndex - sentenceIndex <= EXCERPT_LEAD_LENGTH;
  const startIndex = isSentenceStart
    ? sentenceIndex
    : text.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  const endIndex = text.indexOf(' ', startIndex + EXCERPT_LENGTH);
  const prefix = isSentenceStart ? '' : '…';
  return endIndex === -1
    ? prefix + text.slice(startIndex)
    : `${prefix}${text.slice(startIndex, endIndex)}…`;
}
