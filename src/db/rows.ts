import type { SqlDriver, SqlValue } from '@/adapters/types';

/** Column values by column name. The names are interpolated into SQL, so they come from code. */
type ColumnValues<Row> = { [Column in keyof Row]: SqlValue | boolean };

function toParameters(row: object): SqlValue[] {
  return Object.values(row).map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

export async function insertRow<Row extends ColumnValues<Row>>(
  sql: SqlDriver,
  table: string,
  row: Row,
): Promise<void> {
  const columns = Object.keys(row);
  await sql.run(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    toParameters(row),
  );
}

export async function updateRow<Row extends ColumnValues<Row>>(
  sql: SqlDriver,
  table: string,
  id: string,
  changes: Row,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await sql.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...toParameters(changes),
    id,
  ]);
}

export async function getFirstRow<Row>(
  sql: SqlDriver,
  statement: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const rows = await sql.getAll<Row>(statement, parameters);
  return rows[0] ?? null;
}
