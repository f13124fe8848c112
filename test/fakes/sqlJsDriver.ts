import type {Database, SqlJsStatic} from 'sql.js';
import type {
  DatabaseName,
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../../src/services/storage';

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export class SqlJsDriver implements SqlDriver {
  readonly databases: Record<DatabaseName, Database>;

  constructor(
    sqlJs: SqlJsStatic,
    files: Partial<Record<DatabaseName, Uint8Array>> = {},
  ) {
    this.databases = {
      health: new sqlJs.Database(files.health),
      user: new sqlJs.Database(files.user),
    };
  }

  async open(name: DatabaseName): Promise<SqlConnection> {
    const database = this.databases[name];
    return {
      async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
        const statement = database.prepare(sql, [...parameters]);
        try {
          const rows: Row[] = [];
          while (statement.step()) {
            rows.push(statement.getAsObject() as Row);
          }
          return rows;
        } finally {
          statement.free();
        }
      },
      async executeMany(sql, parameterLists) {
        const statement = database.prepare(sql);
        try {
          for (const parameters of parameterLists) {
            statement.run([...parameters]);
          }
        } finally {
          statement.free();
        }
      },
    };
  }
}
