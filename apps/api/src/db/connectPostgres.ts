import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { errorMessage } from '../errors.ts';
import { MIGRATIONS_FOLDER } from '../paths.ts';
import { DRIZZLE_OPTIONS, type Connection, type Database } from './database.ts';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

/** Drizzle's own never gives back a connection that breaks at BEGIN, so outages would drain the pool. */
const transactionsOn =
  (pool: pg.Pool): Database['transaction'] =>
  async (work, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(error instanceof DrizzleQueryError);
      throw error;
    }
  };

export function connectPostgres(connectionString: string, log: Logger): Connection {
  const address = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const onLost = (err: Error) => log.warn({ err }, 'A database connection was lost');
  const pool = new pg.Pool({
    ...address,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', () => undefined);

  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  db.transaction = transactionsOn(pool);

  return {
    db,
    raw: { executeSql: (text, values) => pool.query(text, values) },
    async prepare(more) {
      const client = new pg.Client(address).on('error', onLost);
      await client.connect().catch((cause: unknown) => {
        throw new Error(`Could not reach the database at DATABASE_URL: ${errorMessage(cause)}`);
      });
      try {
        await client.query("select pg_advisory_lock(hashtext('potato-diagnosis migrations'))");
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
        await more();
      } finally {
        await client.end();
      }
    },
    close: () => pool.end(),
  };
}
