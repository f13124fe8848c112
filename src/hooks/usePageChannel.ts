import {useCallback, useLayoutEffect, useRef} from 'react';
import type {WebViewHandle, WebViewProps} from '../services/components';

interface PageChannel<AppMessage> {
  /** Spread onto the `WebView` that shows the page. */
  webViewProps: Pick<WebViewProps, 'ref' | 'onMessage' | 'isScriptEnabled'>;
  /** Stable across renders. A message sent before the page has started is lost. */
  sendMessage(message: AppMessage): void;
}

/** The app's end of a page's `openChannel`. */
export function usePageChannel<AppMessage, PageMessage>(
  handleMessage: (message: PageMessage) => void,
): PageChannel<AppMessage> {
  const ref = useRef<WebViewHandle>(null);
  const handlerRef = useRef(handleMessage);
  useLayoutEffect(() => {
    handlerRef.current = handleMessage;
  });
  const onMessage = useCallback(
    (message: string) => handlerRef.current(JSON.parse(message)),
    [],
  );
  const sendMessage = useCallback(
    (message: AppMessage) => ref.current?.postMessage(JSON.stringify(message)),
    [],
  );
  return {webViewProps: {ref, onMessage, isScriptEnabled: true}, sendMessage};
}
