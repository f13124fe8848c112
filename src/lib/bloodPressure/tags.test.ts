import {
  attachTags,
  MAX_TAG_LENGTH,
  rankTags,
  suggestTags,
  tagSchema,
} from './tags';

function createRecord(timeMs: number, id = 'a') {
  return {
    id,
    source: 'cuff',
    utcOffsetMin: 0,
    timeMs,
    systolic: 120,
    diastolic: 80,
  };
}

test('a tag is normalised to lower case with single spaces', () => {
  expect(tagSchema.parse('  Left \n ARM ')).toBe('left arm');
});

test.each(['', '   ', 'x'.repeat(MAX_TAG_LENGTH + 1)])(
  'the tag "%s" is rejected',
  text => {
    expect(tagSchema.safeParse(text).success).toBe(false);
  },
);

test('tags attach by time, whatever the record id', () => {
  const readings = attachTags(
    [createRecord(1, 'resynced'), createRecord(2)],
    [{readingTimeMs: 1, tag: 'coffee'}],
  );
  expect(readings.map(reading => reading.tags)).toEqual([['coffee'], []]);
});

test('tags rank by use count', () => {
  const readings = [['walk', 'constructor'], ['constructor']].map(
    (tags, index) => ({...createRecord(index), tags}),
  );
  expect(rankTags(readings)).toEqual(['constructor', 'walk']);
});

test('suggestions exclude assigned tags and duplicates', () => {
  expect(suggestTags(['coffee', 'walk', 'walk'], ['coffee'], '')).toEqual([
    'walk',
  ]);
});

test('suggestions contain the input text', () => {
  expect(suggestTags(['coffee', 'left arm'], [], ' AR')).toEqual(['left arm']);
});
