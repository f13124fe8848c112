declare global {
  interface Window {
    ReactNativeWebView: {postMessage(message: string): void};
  }
}

/** Passes the app's messages to `onMessage`, and returns the function that sends one to the app. */
export function openChannel<AppMessage, PageMessage>(
  onMessage: (message: AppMessage) => void,
): (message: PageMessage) => void {
  window.addEventListener('message', ({data}) => {
    // Libraries post objects to their own window; the app posts only strings.
    if (typeof data === 'string') {
      onMessage(JSON.parse(data));
    }
  });
  return message =>
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
}
