export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one statement and returns its rows, keyed by column name. */
  execute<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs one statement once for each parameter list. Opens no transaction. */
  executeMany(
    sql: string,
    parameterLists: readonly (readonly SqlValue[])[],
  ): Promise<void>;
}

/** `health` is excluded from system backups; `user` is included. */
export type DatabaseName = 'health' | 'user';

export interface SqlDriver {
  open(name: DatabaseName): Promise<SqlConnection>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}
