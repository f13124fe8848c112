import isEqual from 'lodash/isEqual';
import type {TodaySnapshot} from '../../lib/widgets/todaySnapshot';
import type {StartListening} from '../listeners';
import {enqueueCompanionUpdate} from './companionQueue';
import {isTodayAffected, loadToday} from './loadToday';

export function addWidgetListeners(startListening: StartListening): void {
  let storedSnapshot: TodaySnapshot | null | undefined;

  startListening({
    predicate: isTodayAffected,
    effect: (_, {dispatch, extra: {services}}) =>
      dispatch(
        enqueueCompanionUpdate('updateWidgets', async () => {
          const {snapshot} = await dispatch(loadToday());
          // WidgetKit limits the number of redraws in a day.
          if (!isEqual(snapshot, storedSnapshot)) {
            await services.widgets.setSnapshot(snapshot);
            storedSnapshot = snapshot;
          }
        }),
      ),
  });
}
