import noop from 'lodash/noop';
import type {Watch} from '../../services/watch';

/** There is no Wear OS app. */
export const watch: Watch = {
  isSupported: false,
  getStatus: async () => 'notPaired',
  subscribe: () => noop,
  queueMessage: noop,
  sendMessage: async () => {},
};
