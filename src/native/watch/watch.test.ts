import * as connectivity from 'react-native-watch-connectivity';
import message from '../../../test/native/fixtures/watchAlertMessage.json';
import {watch} from './watch.ios';

jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getReachability: jest.fn(),
  sendMessage: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: {addListener: jest.fn()},
}));

const getQueuedJson = () =>
  connectivity.updateApplicationContext.mock.lastCall[0].json;

test.each([
  ['notPaired', false, false, false],
  ['notInstalled', true, false, false],
  ['unreachable', true, true, false],
  ['reachable', true, true, true],
])('reports %s', async (status, isPaired, isInstalled, isReachable) => {
  connectivity.getIsPaired.mockResolvedValue(isPaired);
  connectivity.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
  connectivity.getReachability.mockResolvedValue(isReachable);

  expect(await watch.getStatus()).toBe(status);
});

test('queues a message as JSON text', () => {
  watch.queueMessage(message);

  expect(JSON.parse(getQueuedJson())).toEqual(message);
});

test('escapes non-ASCII characters without changing the text', () => {
  const title = 'Żółć — 600\u00A0m 🏃';
  watch.queueMessage({...message, guidance: {...message.guidance, title}});

  expect(getQueuedJson()).toMatch(/^[ -~]+$/);
  expect(JSON.parse(getQueuedJson()).guidance.title).toBe(title);
});

test('a lost message is not an error', async () => {
  connectivity.sendMessage.mockImplementation((_payload, _onReply, onError) =>
    onError(new Error('Not reachable')),
  );

  await expect(watch.sendMessage(message)).resolves.toBeUndefined();
});

test('unsubscribing removes the listener of each event', () => {
  const removedEvents = [];
  connectivity.watchEvents.addListener.mockImplementation(
    event => () => removedEvents.push(event),
  );
  watch.subscribe(jest.fn())();

  expect(removedEvents).toEqual(['paired', 'installed', 'reachability']);
});
