import range from 'lodash/range';
import {
  FakeConnectivity,
  FakeKeyValueStorage,
} from '../../test/fakes/fakeSystem';
import {ApiError} from '../api/apiError';
import {
  createCrashReporter,
  MAX_QUEUE_LENGTH,
  RETRY_DELAY_MS,
  storedDiagnosticQueue,
} from './createCrashReporter';
import {registerErrorHandler, STORAGE_TIMEOUT_MS} from './registerErrorHandler';

const deviceInfo = {appVersion: '1.0.0', osName: 'ios', osVersion: '26.0'};
const error = new TypeError('bpm 52 at 52.52,13.40');
let connectivity;
let keyValueStorage;
let invoke;
let reporter;

const createReporter = () =>
  createCrashReporter({
    connectivity,
    deviceInfo,
    keyValueStorage,
    functionsClient: {invoke},
  });
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const readQueuedContexts = async () =>
  ((await storedDiagnosticQueue.read(keyValueStorage)) ?? []).map(
    record => record.context,
  );
const failSends = code =>
  invoke.mockRejectedValue(new ApiError(code, 'reportDiagnostics'));

async function recordWhileFailing(...contexts) {
  failSends('unavailable');
  contexts.forEach(context => reporter.record(error, context));
  await flushPromises();
  invoke.mockReset();
}

beforeEach(() => {
  jest.useFakeTimers();
  connectivity = new FakeConnectivity();
  keyValueStorage = new FakeKeyValueStorage();
  invoke = jest.fn();
  reporter = createReporter();
  reporter.setEnabled(true);
});
afterEach(() => jest.clearAllTimers());

test('sends a record once and empties the queue', async () => {
  reporter.record(error, 'syncHealth');
  await flushPromises();
  expect(invoke.mock.calls).toEqual([
    [
      'reportDiagnostics',
      expect.objectContaining({errorClass: 'TypeError', context: 'syncHealth'}),
    ],
  ]);
  expect(await readQueuedContexts()).toEqual([]);
});

test('does not store the message', async () => {
  await recordWhileFailing('syncHealth');
  expect([...keyValueStorage.items.values()].join()).not.toMatch(/bpm|52\.52/);
});

test.each([
  ['the connection returns', () => connectivity.setOnline(true)],
  ['the delay has passed', () => jest.advanceTimersByTime(RETRY_DELAY_MS)],
  ['the app restarts', () => createReporter().setEnabled(true)],
])('retries a failed send when %s', async (_, trigger) => {
  await recordWhileFailing('first', 'second');
  trigger();
  await flushPromises();
  expect(invoke.mock.calls.map(([, record]) => record.context)).toEqual([
    'first',
    'second',
  ]);
});

test('keeps the newest records when the queue is full', async () => {
  const contexts = range(MAX_QUEUE_LENGTH + 5).map(
    index => `operation${index}`,
  );
  await recordWhileFailing(...contexts);
  expect(await readQueuedContexts()).toEqual(contexts.slice(5));
});

test('queues a repeated fault once', async () => {
  await recordWhileFailing('render', 'render');
  expect(await readQueuedContexts()).toEqual(['render']);
});

test('drops a record that the server refuses as invalid', async () => {
  failSends('invalidArgument');
  reporter.record(error, 'render');
  await flushPromises();
  expect(await readQueuedContexts()).toEqual([]);
});

test('the switch discards the queue and stops recording', async () => {
  await recordWhileFailing('before');
  reporter.setEnabled(false);
  reporter.record(error, 'after');
  await jest.runAllTimersAsync();
  expect(invoke).not.toHaveBeenCalled();
  expect(await readQueuedContexts()).toEqual([]);
});

test('sends nothing before the switch has been read', async () => {
  createReporter().record(error, 'startup');
  await flushPromises();
  expect(invoke).not.toHaveBeenCalled();
});

describe('the global handler', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const defaultHandler = jest.fn();

  beforeEach(() => {
    defaultHandler.mockReset();
    ErrorUtils.setGlobalHandler(defaultHandler);
    registerErrorHandler(reporter);
  });
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  test('stores a fatal error before the default handler ends the process', async () => {
    failSends('offline');
    defaultHandler.mockImplementation(() =>
      keyValueStorage.items.get('diagnosticQueue'),
    );
    ErrorUtils.getGlobalHandler()(error, true);
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);
    expect(defaultHandler.mock.results).toEqual([
      {type: 'return', value: expect.stringContaining('fatalError')},
    ]);
  });

  test('forwards the error when storage hangs', async () => {
    keyValueStorage.setItem = () => new Promise(() => {});
    ErrorUtils.getGlobalHandler()(error, true);
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });
});
