import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Platform} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../../services/components';

/** An HTTPS origin makes the page a secure context, which WebCodecs needs. `.invalid` never resolves. */
export const SECURE_PAGE_URL = 'https://wakemile.invalid/';
/** Lets a page load `fonts/…` on Android. iOS finds the app's fonts with `local()`. */
const ANDROID_ASSET_URL = 'file:///android_asset/';

export function NativeWebView({
  ref,
  html,
  isScriptEnabled,
  accessibilityLabel,
  onMessage,
  onLinkPress,
  style,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const baseUrl =
    Platform.OS === 'android' && !isScriptEnabled
      ? ANDROID_ASSET_URL
      : SECURE_PAGE_URL;
  const source = useMemo(() => ({html, baseUrl}), [html, baseUrl]);
  // The system can end the page's process under memory pressure; only a new view recovers.
  const [restartCount, setRestartCount] = useState(0);
  const restartPage = (): void => setRestartCount(count => count + 1);

  useImperativeHandle(
    ref,
    () => ({
      // The library's own `postMessage` dispatches on `document` on Android and on `window` on iOS.
      postMessage: message =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', {data: ${JSON.stringify(message)}})); true;`,
        ),
    }),
    [],
  );

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={source}
      // The library opens any origin outside this list in the browser, without asking the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => {
        if (url === 'about:blank' || url.split('#')[0] === baseUrl) {
          return true;
        }
        onLinkPress?.(url);
        return false;
      }}
      onMessage={onMessage && (event => onMessage(event.nativeEvent.data))}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
      javaScriptEnabled={isScriptEnabled}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // Pages apply the font scale themselves.
      textZoom={100}
      allowsInlineMediaPlayback
      decelerationRate={0.998}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      style={{backgroundColor: 'transparent'}}
    />
  );
}
