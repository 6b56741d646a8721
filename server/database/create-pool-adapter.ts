import type { MysqlPool, MysqlPoolConnection } from 'kysely';
import type { Pool, PoolConnection, QueryValues } from 'mysql2';
import { DependencyError } from '@/server/dependency-error';

type QueryCallback = (error: unknown, result?: unknown) => void;

/** After these the connection is still waiting for a reply, or attached to a demoted primary. */
const UNUSABLE_CONNECTION_CODES = ['PROTOCOL_SEQUENCE_TIMEOUT', 'ER_OPTION_PREVENTS_STATEMENT'];

function wrapError(error: NodeJS.ErrnoException | null): DependencyError | null {
  return error && new DependencyError('Database', error.code ?? error.name, error);
}

function adaptConnection(connection: PoolConnection, timeoutMs: number): MysqlPoolConnection {
  const query = (sql: string, values: QueryValues, callback: QueryCallback): void => {
    connection.query({ sql, values, timeout: timeoutMs }, (error, result) => {
      if (error && UNUSABLE_CONNECTION_CODES.includes(error.code)) connection.destroy();
      callback(wrapError(error), result);
    });
  };
  // The cast omits the streaming overload of `query`, which this server does not use.
  return { query: query as MysqlPoolConnection['query'], release: () => connection.release() };
}

/**
 * Adds the query timeout that Kysely lacks, without which an unresponsive database would hold
 * every pooled connection indefinitely, and converts driver errors to `DependencyError`.
 */
export function createPoolAdapter(pool: Pool, queryTimeoutMs: number): MysqlPool {
  return {
    getConnection: (callback) =>
      pool.getConnection((error, connection) =>
        callback(wrapError(error), adaptConnection(connection, queryTimeoutMs)),
      ),
    end: (callback) => pool.end(callback),
  };
}
