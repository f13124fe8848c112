import type {SqlConnection} from '../../src/services/storage';

const READ_PATTERN = /^(SELECT|BEGIN|PRAGMA user_version$)/;

/** Lets `writeCount` writes through. From the next on every statement fails, as after a kill. */
export function killAfterWrites(
  connection: SqlConnection,
  writeCount: number,
): SqlConnection {
  let remainingCount = writeCount;
  function countStatement(sql: string): void {
    remainingCount -= READ_PATTERN.test(sql) ? 0 : 1;
    if (remainingCount < 0) {
      throw new Error(`Killed after ${writeCount} writes`);
    }
  }
  return {
    async execute<Row>(
      ...[sql, parameters]: Parameters<SqlConnection['execute']>
    ) {
      countStatement(sql);
      return connection.execute<Row>(sql, parameters);
    },
    async executeMany(sql, parameterLists) {
      countStatement(sql);
      return connection.executeMany(sql, parameterLists);
    },
  };
}
