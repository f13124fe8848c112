import type {Database, SqlValue} from 'sql.js';

interface QueryResult {
  rows: Record<string, unknown>[];
}

function toScalar(value: SqlValue): unknown {
  return ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value;
}

/** The API of op-sqlite over real SQLite. `executeOffThread` observes each asynchronous run of a prepared statement. */
export function createOpSqliteDatabase(
  sqlite: Database,
  executeOffThread = (result: QueryResult): unknown => result,
): object {
  function execute(sql: string, parameters?: SqlValue[]): QueryResult {
    const [{columns = [], values = []} = {}] = sqlite.exec(sql, parameters);
    return {
      rows: values.map(row =>
        Object.fromEntries(
          columns.map((column, index) => [column, toScalar(row[index])]),
        ),
      ),
    };
  }
  return {
    execute: async (sql: string, parameters?: SqlValue[]) =>
      execute(sql, parameters),
    prepareStatement(sql: string) {
      let boundParameters: SqlValue[];
      return {
        bindSync: (parameters: SqlValue[]) => (boundParameters = parameters),
        executeSync: () => execute(sql, boundParameters),
        execute: async () => executeOffThread(execute(sql, boundParameters)),
      };
    },
  };
}
