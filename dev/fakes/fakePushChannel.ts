import type {PushChannel, PushMessage} from '../../src/services/notifications';
import type {Unsubscribe} from '../../src/services/system';
import {Emitter} from '../../test/fakes/emitter';

export class FakePushChannel implements PushChannel {
  readonly messages = new Emitter<PushMessage>();
  isRegistrationRefused = false;

  async register(): Promise<void> {
    if (this.isRegistrationRefused) {
      throw new Error('FakePushChannel.isRegistrationRefused is true');
    }
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(handler);
  }
}
