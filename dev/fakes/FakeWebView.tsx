import {useEffect, useImperativeHandle, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {WebViewProps} from '../../src/services/components';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = {postMessage: message => parent.postMessage(message, "*")};</script>';

/** An iframe with the message bridge and link handling of the phone's web view. */
export function FakeWebView({
  ref,
  html,
  isScriptEnabled,
  accessibilityLabel,
  onMessage,
  onLinkPress,
  style,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage?.(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  function interceptLinks(): void {
    frameRef.current?.contentDocument?.addEventListener('click', event => {
      const link = (event.target as Element).closest('a');
      if (link) {
        event.preventDefault();
        onLinkPress?.(link.href);
      }
    });
  }

  return (
    <View style={[{flex: 1}, style]}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        sandbox={isScriptEnabled ? undefined : 'allow-same-origin'}
        srcDoc={
          isScriptEnabled ? html.replace(/<head>/i, `$&${BRIDGE_SCRIPT}`) : html
        }
        onLoad={interceptLinks}
        style={{flex: 1, width: '100%', border: 0}}
      />
    </View>
  );
}
