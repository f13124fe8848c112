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

/** A payload must be a property list, which cannot hold null. */
function createPayload(message: WatchMessage): {json: string} {
  return {json: JSON.stringify(message)};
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
