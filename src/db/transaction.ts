import type { SqlDriver } from '@/adapters/types';

export async function runTransaction<Result>(
  sql: SqlDriver,
  operation: (sql: SqlDriver) => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and ROLLBACK fails with a second error.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
