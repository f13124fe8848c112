import type {TodaySnapshot} from '../lib/widgets/todaySnapshot';

export interface Widgets {
  /** Stores `snapshot` outside backups, or deletes it when null, and redraws every widget. */
  setSnapshot(snapshot: TodaySnapshot | null): Promise<void>;
}
