import {extractExcerpt, highlightTerms} from './highlight';

test('only whole words are highlighted, in any case', () => {
  expect(highlightTerms('Sleep, asleep', ['sleep'])).toEqual([
    {text: 'Sleep', isMatch: true},
    {text: ', asleep', isMatch: false},
  ]);
});

test('an excerpt is cut at word boundaries around the match', () => {
  const filler = 'word '.repeat(60);
  expect(extractExcerpt(`${filler}target ${filler}`, ['target'])).toMatch(
    /^…(word )+target( word)+…$/,
  );
});

test('an excerpt starts at the sentence of the match', () => {
  expect(extractExcerpt('First one. Second target.', ['target'])).toBe(
    'Second target.',
  );
});

test('a short text is its own excerpt', () => {
  expect(extractExcerpt('One short line.', ['line'])).toBe('One short line.');
});
