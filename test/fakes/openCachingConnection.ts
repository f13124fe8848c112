import memoize from 'lodash/memoize';
import type {Database} from 'sql.js';
import type {SqlConnection, SqlValue} from '../../src/services/storage';

/** Prepares each statement once and journals in memory, which halves SQLite's time. `database.export()` ends it. */
export function openCachingConnection(database: Database): SqlConnection {
  database.run(
    'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF',
  );
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = prepareStatement(sql);
      const rows: Row[] = [];
      statement.bind([...parameters]);
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    },
    async executeMany(sql, parameterLists) {
      parameterLists.forEach(parameters =>
        prepareStatement(sql).run([...parameters]),
      );
    },
  };
}
