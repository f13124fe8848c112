import {i18n} from '../../i18n';
import {
  createFormatter,
  type Formatter,
} from '../../lib/format/createFormatter';
import {describeAlert} from '../../lib/guidance/describeGuidance';
import type {GuidanceAlert} from '../../lib/guidance/guidanceState';
import {getAlertHaptic} from '../../lib/watch/describeWatchGuidance';
import {
  WATCH_MESSAGE_VERSION,
  type WatchMessage,
} from '../../lib/watch/watchMessage';
import type {Services} from '../../services/services';
import {selectGuidanceDisplay} from '../guidance/guidanceSelectors';
import type {AppDispatch, RootState} from '../storeTypes';
import {enqueueCompanionUpdate} from '../widgets/companionQueue';
import {loadToday} from '../widgets/loadToday';
import {selectWatchContext, selectWatchGuidance} from './watchSelectors';

const t = i18n.getFixedT(null, 'guidance');

/** Sends the store's state to the watch. Each message is complete, so the next one repairs any loss. */
export class WatchMirror {
  private sequence = 0;
  private isReachable = false;
  private isSendingGuidance = false;
  private isContextUpdateQueued = false;

  constructor(
    private readonly services: Services,
    private readonly dispatch: AppDispatch,
    private readonly getState: () => RootState,
  ) {}

  /** Calls that arrive while one is queued share its message. */
  async sendContext(): Promise<void> {
    if (this.isContextUpdateQueued) {
      return;
    }
    this.isContextUpdateQueued = true;
    await this.dispatch(
      enqueueCompanionUpdate('updateWatch', () => this.updateContext()),
    );
  }

  /** Skips a position while the last is in transit, so that a slow link builds no backlog. */
  async sendGuidance(): Promise<void> {
    if (!this.isReachable || this.isSendingGuidance) {
      return;
    }
    this.isSendingGuidance = true;
    try {
      await this.services.watch.sendMessage(this.createMessage({}));
    } finally {
      this.isSendingGuidance = false;
    }
  }

  /** An alert is never queued: a late one would name the wrong turn. */
  async sendAlert(guidanceAlert: GuidanceAlert): Promise<void> {
    const state = this.getState();
    const display = selectGuidanceDisplay(state);
    if (!this.isReachable || !display) {
      return;
    }
    const alert = {
      raisedAtMs: this.services.clock.getNowMs(),
      haptic: getAlertHaptic(guidanceAlert),
      speech: state.settings.watch.isSpeechEnabled
        ? describeAlert(t, this.createFormatter(), guidanceAlert, display)
        : null,
    };
    await this.services.watch.sendMessage(this.createMessage({alert}));
  }

  private async updateContext(): Promise<void> {
    this.isContextUpdateQueued = false;
    const {watch} = this.services;
    const status = await watch.getStatus();
    this.isReachable = status === 'reachable';
    if (status === 'notPaired' || status === 'notInstalled') {
      return;
    }
    const today = await this.dispatch(loadToday());
    const message = this.createMessage({
      context: selectWatchContext(
        this.getState(),
        this.createFormatter(),
        today,
      ),
    });
    watch.queueMessage(message);
    if (this.isReachable) {
      // The system delivers a queued message at a time of its own choosing.
      void watch.sendMessage(message);
    }
  }

  private createFormatter(): Formatter {
    return createFormatter({
      unitSystem: this.getState().settings.unitSystem,
      uses24HourClock: this.services.deviceInfo.uses24HourClock,
    });
  }

  private createMessage(
    parts: Partial<Pick<WatchMessage, 'context' | 'alert'>>,
  ): WatchMessage {
    this.sequence = Math.max(this.sequence + 1, this.services.clock.getNowMs());
    return {
      version: WATCH_MESSAGE_VERSION,
      sequence: this.sequence,
      context: null,
      guidance: selectWatchGuidance(this.getState(), this.createFormatter()),
      alert: null,
      ...parts,
    };
  }
}
