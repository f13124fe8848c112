import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type {WatchMessage} from '../../lib/watch/watchMessage';
import type {Watch} from '../../services/watch';

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * A payload must be a property list, which cannot hold null. One non-ASCII
 * character would make it store the string as UTF-16, and a long route would
 * then exceed the 64 KB limit of a message.
 */
function createPayload(message: WatchMessage): {json: string} {
  return {
    json: JSON.stringify(message).replace(/[\u0080-\uFFFF]/g, escapeCodeUnit),
  };
}

export const watch: Watch = {
  isSupported: true,
  async getStatus() {
    if (!(await getIsPaired())) {
      return 'notPaired';
    }
    if (!(await getIsWatchAppInstalled())) {
      return 'notInstalled';
    }
    return (await getReachability()) ? 'reachable' : 'unreachable';
  },
  subscribe(listener) {
    const subscriptions = [
      watchEvents.addListener('paired', listener),
      watchEvents.addListener('installed', listener),
      watchEvents.addListener('reachability', listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
  queueMessage: message => updateApplicationContext(createPayload(message)),
  sendMessage: message =>
    new Promise(resolve => {
      const settle = (): void => resolve();
      sendMessage(createPayload(message), settle, settle);
    }),
};
