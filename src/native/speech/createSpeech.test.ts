import Tts from 'react-native-tts';
import {createSpeech} from './createSpeech';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setDucking: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('speaks with other audio ducked', async () => {
  await createSpeech().speak('Turn left.');
  expect([Tts.setDucking.mock.calls, Tts.speak.mock.calls]).toEqual([
    [[true]],
    [['Turn left.']],
  ]);
});

test('rejects on a phone without a speech engine', async () => {
  Tts.getInitStatus.mockRejectedValueOnce({code: 'no_engine'});
  await expect(createSpeech().speak('Turn left.')).rejects.toEqual({
    code: 'no_engine',
  });
});

test('stops at once, not at a word boundary', async () => {
  await createSpeech().stop();
  expect(Tts.stop).toHaveBeenCalledWith(false);
});
