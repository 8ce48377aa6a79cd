import type { SqlDriver } from '@/adapters/types';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import { isSparseRoute } from '@/lib/gpx/createRoute';
import type { Route } from '@/lib/models';
import { measureLine } from '@/lib/navigation/measuredLine';
import { findTurns } from '@/lib/navigation/turns';
import { getFirstRow, insertRow, updateRow } from './rows';

/** The `points` column is a JSON array of these, which keeps every digit. */
type StoredPoint = [lat: number, lon: number];

/** What a list shows of a route, without its points. */
export interface RouteSummary extends Omit<Route, 'points'> {
  turnCount: number;
  isSparse: boolean;
  thumbnail: string;
}

export function insertRoute(sql: SqlDriver, route: Route): Promise<void> {
  const { id, name, lengthM, importedAt, points } = route;
  return insertRow(sql, 'routes', {
    id,
    name,
    lengthM,
    importedAt,
    turnCount: findTurns(measureLine(points)).length,
    isSparse: isSparseRoute(route),
    thumbnail: encodeThumbnail(points),
    points: JSON.stringify(points.map(({ lat, lon }): StoredPoint => [lat, lon])),
  });
}

export async function getRoute(sql: SqlDriver, routeId: string): Promise<Route | null> {
  const row = await getFirstRow<Omit<Route, 'points'> & { points: string }>(
    sql,
    'SELECT id, name, lengthM, importedAt, points FROM routes WHERE id = ?',
    [routeId],
  );
  if (row === null) return null;
  const storedPoints: StoredPoint[] = JSON.parse(row.points);
  return { ...row, points: storedPoints.map(([lat, lon]) => ({ lat, lon })) };
}

export async function hasRoute(sql: SqlDriver, routeId: string): Promise<boolean> {
  return (await getFirstRow(sql, 'SELECT id FROM routes WHERE id = ?', [routeId])) !== null;
}

/** Lists the latest import first, and the routes of one import in file order. */
export async function listRouteSummaries(sql: SqlDriver): Promise<RouteSummary[]> {
  const rows = await sql.getAll<Omit<RouteSummary, 'isSparse'> & { isSparse: number }>(`
    SELECT id, name, lengthM, importedAt, turnCount, isSparse, thumbnail
    FROM routes ORDER BY importedAt DESC, rowid
  `);
  return rows.map((row) => ({ ...row, isSparse: row.isSparse === 1 }));
}

export function renameRoute(sql: SqlDriver, routeId: string, name: string): Promise<void> {
  return updateRow(sql, 'routes', routeId, { name });
}

/** Deletes a route, which sets the `routeId` of its rides to null. */
export async function deleteRoute(sql: SqlDriver, routeId: string): Promise<void> {
  await sql.run('DELETE FROM routes WHERE id = ?', [routeId]);
}
