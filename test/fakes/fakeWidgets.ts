import type {TodaySnapshot} from '../../src/lib/widgets/todaySnapshot';
import type {Widgets} from '../../src/services/widgets';

export class FakeWidgets implements Widgets {
  snapshot: TodaySnapshot | null = null;
  updateCount = 0;

  async setSnapshot(snapshot: TodaySnapshot | null): Promise<void> {
    this.snapshot = snapshot;
    this.updateCount++;
  }
}
