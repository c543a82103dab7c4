import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | null;

/** The SQLite driver: expo-sqlite on the phone, sql.js in tests. */
export interface SqlConnection {
  executeScript(script: string): Promise<void>;
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

export interface DatabaseOptions {
  getTime(): number;
  createId(): string;
}

export type Session = SqliteRemoteDatabase;

export type Transaction = Session & {
  /** The device time at the start of the transaction. */
  now: number;
  createId(): string;
};

type ChangeListener = (tableNames: ReadonlySet<string>) => void;

/** Calls run one at a time, so a callback that awaits another `read` or `write` deadlocks. */
export interface Database {
  /** Runs `query`, and adds the name of each table that it reads to `tableNames`. */
  read<Result>(query: (session: Session) => Promise<Result>, tableNames?: Set<string>): Promise<Result>;
  /** Runs `mutation` in one transaction, which rolls back when it throws. */
  write<Result>(mutation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit with the tables written. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void;
}

// Drizzle quotes every table name and binds every value, so these patterns never match user text.
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /\b(?:insert into|update|delete from) "(\w+)"/gi;

function createSession(connection: SqlConnection, tablePattern: RegExp, tableNames: Set<string>): Session {
  return drizzle(async (statement, parameters, method) => {
    for (const [, tableName] of statement.matchAll(tablePattern)) {
      if (tableName) tableNames.add(tableName);
    }
    const rows = await connection.executeStatement(statement, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has rolled back already, and ROLLBACK fails. `error` is the cause.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection, { getTime, createId }: DatabaseOptions): Database {
  const listeners = new Set<ChangeListener>();
  let queueTail: Promise<unknown> = Promise.resolve();

  // One connection cannot hold overlapping transactions, and a read must not see uncommitted rows.
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    read(query, tableNames = new Set()) {
      return enqueueTask(() => query(createSession(connection, READ_TABLE_PATTERN, tableNames)));
    },
    async write(mutation) {
      const tableNames = new Set<string>();
      const session = createSession(connection, WRITTEN_TABLE_PATTERN, tableNames);
      const result = await enqueueTask(() =>
        runInTransaction(connection, () => mutation(Object.assign(session, { now: getTime(), createId }))),
      );
      if (tableNames.size > 0) listeners.forEach((listener) => listener(tableNames));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
