import deburr from 'lodash/deburr';

/** The words of `text`, in lower case and without accents. */
export function splitSearchTerms(text: string): string[] {
  const folded = deburr(text.normalize('NFKD')).toLowerCase();
  return folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
