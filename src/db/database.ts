import type { SqlDriver } from '@/adapters/types';
import { createSerialQueue } from '@/lib/serialQueue';
import { migrateDatabase } from './migrations';
import { runTransaction } from './transaction';

type Operation<Result> = (sql: SqlDriver) => Promise<Result>;

/**
 * One connection behind one queue: expo-sqlite would otherwise absorb unrelated statements into an
 * open transaction. An operation must not call `read` or `write`, which would deadlock.
 */
export interface Database {
  /** No other operation runs meanwhile, so all its statements see one snapshot. */
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and rolls back if it throws. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

/** `auto_vacuum` returns the space of deleted rides; it must be set before the first table. */
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA foreign_keys = ON;
`;

/** The database opens with its first operation; after a failure, the next operation tries again. */
export function createDatabase(openSqlDriver: () => Promise<SqlDriver>): Database {
  const enqueue = createSerialQueue();
  let driver: SqlDriver | undefined;
  let isMigrated = false;

  async function connect(): Promise<SqlDriver> {
    driver ??= await openSqlDriver();
    if (!isMigrated) {
      await driver.execute(CONNECTION_PRAGMAS);
      await migrateDatabase(driver);
      isMigrated = true;
    }
    return driver;
  }

  return {
    read: (operation) => enqueue(async () => operation(await connect())),
    write: (operation) => enqueue(async () => runTransaction(await connect(), operation)),
  };
}
