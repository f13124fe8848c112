import type {TimeInterval} from '../../models/healthRecords';
import type {SqlConnection} from '../../services/storage';

export type SqlReader = Pick<SqlConnection, 'execute'>;

/** Lets the UI run when the current slice of work has taken long enough. */
export type YieldToUi = () => Promise<void>;

/** The records that a loop handles between two calls of `YieldToUi`. */
export const RECORDS_PER_SLICE = 250;

/** A page of changes, or all that the store holds in an interval. */
export interface RecordBatch<Record> {
  /** Each replaces what is stored under its id. */
  records: readonly Record[];
  deletedIds: readonly string[];
  /** Ids that arrived with impossible values; they too replace what is stored. */
  skippedIds: readonly string[];
  /** When set, stored records that start in it and are not in `records` are deleted. */
  replacedInterval: TimeInterval | null;
}

/** The SQL half of a write, to run in a transaction once the CPU-heavy half is done. */
export type PreparedWrite = (connection: SqlConnection) => Promise<void>;
