import {act, renderHook} from '@testing-library/react-native';
import {PAGE_LOAD_TIMEOUT_MS, useFlyoverPlayback} from './useFlyoverPlayback';

jest.mock('@react-navigation/native', () => ({useIsFocused: () => true}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPlayback(...pageMessages) {
  const {result} = renderHook(() => useFlyoverPlayback({distanceM: 5000}, []));
  for (const message of pageMessages) {
    act(() => result.current.webViewProps.onMessage(JSON.stringify(message)));
  }
  return result;
}

test.each([
  ['failed', []],
  ['failed', [{type: 'started'}]],
  ['ready', [{type: 'started'}, {type: 'ready'}]],
])(
  'the status at the load timeout is %s after %j',
  (expectedStatus, pageMessages) => {
    const result = renderPlayback(...pageMessages);
    act(() => jest.advanceTimersByTime(PAGE_LOAD_TIMEOUT_MS));

    expect(result.current.status).toBe(expectedStatus);
  },
);

test.each([
  null,
  {type: 'progress'},
  {type: 'progress', timeS: null, terrainElevationM: null},
])('ignores the invalid message %j', message => {
  const result = renderPlayback(
    {type: 'progress', timeS: 12, terrainElevationM: 100},
    message,
  );

  expect(result.current.timeS).toBe(12);
});
