import type { SqlDriver } from '@/adapters/types';
import {
  type IdentifiedCollection,
  mapCollections,
  RECORD_SCHEMAS,
  type RecordCounts,
  type SmallCollection,
} from '@/lib/backup/backupFormat';
import type { StoredData } from '@/lib/backup/mergePlan';

/** Table and column names are interpolated into SQL here; they come from `RECORD_SCHEMAS`. */

const BOOLEAN_COLUMNS = ['motorised', 'archived', 'fullTank', 'hasMissedPreviousEntry'];

/** Rows per query, so that no result takes long to convert or much memory to hold. */
export const PAGE_SIZE = 1000;

type Row = Record<string, unknown>;

/** Passes `columns` of every row to `handlePage`, a page at a time, in the order of insertion. */
async function readPages(
  sql: SqlDriver,
  table: IdentifiedCollection,
  columns: readonly string[],
  handlePage: (rows: Row[]) => Promise<void> | void,
): Promise<void> {
  let lastRowId = 0;
  for (;;) {
    const rows = await sql.getAll<Row & { rowId: number }>(
      `SELECT rowid AS rowId, ${columns.join(', ')} FROM ${table}
       WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      [lastRowId],
    );
    if (rows.length === 0) return;
    lastRowId = rows[rows.length - 1].rowId;
    await handlePage(rows);
  }
}

/** Passes every record of `collection` to `handlePage`, with the fields that a backup holds. */
export function readBackupRecords(
  sql: SqlDriver,
  collection: SmallCollection,
  handlePage: (records: object[]) => Promise<void>,
): Promise<void> {
  const columns = Object.keys(RECORD_SCHEMAS[collection].shape);
  function toRecord(row: Row): Row {
    const record: Row = {};
    for (const column of columns) {
      record[column] = BOOLEAN_COLUMNS.includes(column) ? row[column] === 1 : row[column];
    }
    return record;
  }
  return readPages(sql, collection, columns, (rows) => handlePage(rows.map(toRecord)));
}

/** Returns the ids of `collection` in the order of insertion. */
export async function getIds(
  sql: SqlDriver,
  collection: IdentifiedCollection,
): Promise<Set<string>> {
  const ids = new Set<string>();
  await readPages(sql, collection, ['id'], (rows) => {
    for (const row of rows) ids.add(row.id as string);
  });
  return ids;
}

export async function getStoredData(sql: SqlDriver): Promise<StoredData> {
  const vehicles = await sql.getAll<{ name: string }>(
    'SELECT name FROM vehicles WHERE NOT archived',
  );
  return {
    takenVehicleNames: vehicles.map(({ name }) => name),
    ids: {
      vehicles: await getIds(sql, 'vehicles'),
      rides: await getIds(sql, 'rides'),
      fuelEntries: await getIds(sql, 'fuelEntries'),
      routes: await getIds(sql, 'routes'),
      maintenanceTasks: await getIds(sql, 'maintenanceTasks'),
      maintenanceRecords: await getIds(sql, 'maintenanceRecords'),
    },
  };
}

export async function countStoredRecords(sql: SqlDriver): Promise<RecordCounts> {
  const subqueries = mapCollections((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  const [counts] = await sql.getAll<RecordCounts>(`SELECT ${Object.values(subqueries).join(', ')}`);
  return counts;
}

export async function getRoutePointsSizeBytes(sql: SqlDriver): Promise<number> {
  const [{ sizeBytes }] = await sql.getAll<{ sizeBytes: number }>(
    'SELECT total(octet_length(points)) AS sizeBytes FROM routes',
  );
  return sizeBytes;
}

/** Lets rows precede the rows that they refer to, until the open transaction commits. */
export function deferForeignKeys(sql: SqlDriver): Promise<void> {
  return sql.execute('PRAGMA defer_foreign_keys = ON');
}

/** Returns the start of the first saved ride after `afterMs`, or of all rides if it is null. */
export async function getFirstRideStartMs(
  sql: SqlDriver,
  afterMs: number | null,
): Promise<number | null> {
  const [{ startedAtMs }] = await sql.getAll<{ startedAtMs: number | null }>(
    'SELECT min(startedAtMs) AS startedAtMs FROM rides WHERE isSaved = 1 AND startedAtMs > ?',
    [afterMs ?? Number.MIN_SAFE_INTEGER],
  );
  return startedAtMs;
}
