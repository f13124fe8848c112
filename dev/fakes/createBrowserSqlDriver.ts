import initSqlJs from 'sql.js';
import type {SqlDriver} from '../../src/services/storage';
import {SqlJsDriver} from '../../test/fakes/sqlJsDriver';

const USER_DATABASE_URL = '/user.sqlite';

/** The user database survives a reload; the health database is imported again from the scenario. */
export async function createBrowserSqlDriver(): Promise<SqlDriver> {
  const [sqlJs, cache] = await Promise.all([
    initSqlJs({locateFile: () => '/vendor/sql-wasm.wasm'}),
    caches.open('wakemile'),
  ]);
  const savedFile = await (await cache.match(USER_DATABASE_URL))?.arrayBuffer();
  const driver = new SqlJsDriver(sqlJs, {
    user: savedFile && new Uint8Array(savedFile),
  });
  let isInTransaction = false;

  return {
    async open(name) {
      const connection = await driver.open(name);
      if (name !== 'user') {
        return connection;
      }
      return {
        ...connection,
        async execute<Row>(
          ...[sql, parameters]: Parameters<typeof connection.execute>
        ) {
          const rows = await connection.execute<Row>(sql, parameters);
          isInTransaction =
            /^BEGIN/.test(sql) ||
            (isInTransaction && !/^(COMMIT|ROLLBACK)/.test(sql));
          if (!isInTransaction && !/^\s*SELECT/.test(sql)) {
            await cache.put(
              USER_DATABASE_URL,
              new Response(driver.databases.user.export() as BodyInit),
            );
          }
          return rows;
        },
      };
    },
  };
}
