import type {SqlConnection} from '../services/storage';

/** A connection whose reads and transactions run one at a time, in call order. */
export interface Database {
  /** Runs one statement; it never sees an open transaction's rows. */
  execute: SqlConnection['execute'];
  /** Inside `operation`, use its `connection` argument: the database itself waits for the commit. */
  runTransaction<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    execute: (sql, parameters) =>
      enqueue(() => connection.execute(sql, parameters)),
    runTransaction: operation =>
      enqueue(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL the transaction is already rolled back and ROLLBACK fails.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
