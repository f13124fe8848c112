import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {runInNewContext} from 'node:vm';
import {createRef} from 'react';
import {Platform} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {NativeDatePicker} from './NativeDatePicker';
import {NativeGradient} from './NativeGradient';
import {NativeWebView, SECURE_PAGE_URL} from './NativeWebView';

const mockInjectJavaScript = jest.fn();
const mockRenderWebView = jest.fn();

jest.mock('react-native-webview', () => ({
  WebView: props => {
    props.ref.current = {injectJavaScript: mockInjectJavaScript};
    mockRenderWebView(props);
    return null;
  },
}));
jest.mock('react-native-linear-gradient', () => jest.fn(() => null));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

test('the gradient receives its colours and direction', () => {
  const props = {
    colors: ['#000', '#fff'],
    start: {x: 0, y: 0},
    end: {x: 1, y: 1},
  };
  render(<NativeGradient {...props} />);
  expect(jest.mocked(LinearGradient).mock.lastCall[0]).toEqual(props);
});

describe('the web view', () => {
  function renderWebView(props = {}) {
    render(
      <NativeWebView
        html="<p>Page</p>"
        isScriptEnabled={false}
        accessibilityLabel="Page"
        {...props}
      />,
    );
    return mockRenderWebView.mock.lastCall[0];
  }

  test('loads a scripted page in a secure context', () => {
    const {source, onShouldStartLoadWithRequest} = renderWebView({
      isScriptEnabled: true,
    });
    expect(source).toEqual({
      html: '<p>Page</p>',
      baseUrl: expect.stringMatching(/^https:/),
    });
    expect(onShouldStartLoadWithRequest({url: SECURE_PAGE_URL})).toBe(true);
  });

  test('lets a static page reach the app’s fonts on Android', () => {
    expect(renderWebView().source.baseUrl).toBe(
      Platform.OS === 'android' ? 'file:///android_asset/' : SECURE_PAGE_URL,
    );
  });

  test.each([
    'https://example.com/paper',
    'wakemile://articles/hrv',
    `${SECURE_PAGE_URL}other`,
  ])('reports the link %s and stays on the page', url => {
    const onLinkPress = jest.fn();
    expect(
      renderWebView({onLinkPress}).onShouldStartLoadWithRequest({url}),
    ).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith(url);
  });

  test('delivers a message to the window, as text', () => {
    const ref = createRef();
    const message = '"}));\nalert(1);//';
    const dispatchEvent = jest.fn();
    renderWebView({ref});
    ref.current.postMessage(message);
    runInNewContext(mockInjectJavaScript.mock.lastCall[0], {
      window: {dispatchEvent},
      MessageEvent: jest.fn((type, {data}) => ({type, data})),
    });
    expect(dispatchEvent).toHaveBeenCalledWith({
      type: 'message',
      data: message,
    });
  });

  test('passes on the page’s messages', () => {
    const onMessage = jest.fn();
    renderWebView({onMessage}).onMessage({nativeEvent: {data: 'ready'}});
    expect(onMessage).toHaveBeenCalledWith('ready');
  });
});

describe('the date picker', () => {
  function openPicker(onChange) {
    render(
      <NativeDatePicker
        value="2027-01-12"
        maximumDate="2027-01-12"
        accessibilityLabel="From"
        onChange={onChange}
      />,
    );
    if (Platform.OS === 'ios') {
      return jest.mocked(DateTimePicker).mock.lastCall[0];
    }
    fireEvent.press(screen.getByText('12 Jan 2027'));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  test('shows the date in the phone’s zone and allows all of the last day', () => {
    expect(openPicker(jest.fn())).toMatchObject({
      value: new Date(2027, 0, 12),
      maximumDate: new Date(2027, 0, 12, 23, 59, 59, 999),
    });
  });

  test('reports the chosen local date', () => {
    const onChange = jest.fn();
    const {onValueChange} = openPicker(onChange);
    act(() => onValueChange({}, new Date(2027, 0, 3, 23, 30)));
    expect(onChange).toHaveBeenCalledWith('2027-01-03');
  });
});
