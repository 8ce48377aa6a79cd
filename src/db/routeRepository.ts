import type { SqlDriver } from '@/adapters/types';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import type { Route } from '@/lib/models';
import { measureLine } from '@/lib/navigation/measuredLine';
import { findTurns } from '@/lib/navigation/turns';
import { getFirstRow, insertRow } from './rows';

/** The `points` column is a JSON array of these, which keeps every digit. */
type StoredPoint = [lat: number, lon: number];

export function insertRoute(sql: SqlDriver, route: Route): Promise<void> {
  const { id, name, lengthM, importedAt, points } = route;
  return insertRow(sql, 'routes', {
    id,
    name,
    lengthM,
    importedAt,
    turnCount: findTurns(measureLine(points)).length,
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
