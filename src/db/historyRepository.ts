import type { SqlDriver, SqlValue } from '@/adapters/types';
import type { HistoryFilter, HistoryRide, MonthTotals } from '@/lib/rides/history';
import { normalizeSearchText } from '@/lib/rides/searchText';

function getCondition({ vehicleId, searchText }: HistoryFilter): [string, SqlValue[]] {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  const conditions = [
    'isSaved = 1',
    ...(vehicleId ? ['vehicleId = ?'] : []),
    // Unlike LIKE, instr gives no character a special meaning.
    ...words.map(() => 'instr(searchText, ?)'),
  ];
  return [conditions.join(' AND '), vehicleId ? [vehicleId, ...words] : words];
}

/** Lists one page of the matching rides, newest instant first. */
export function listHistoryRides(
  sql: SqlDriver,
  filter: HistoryFilter,
  page: { offset: number; limit: number },
): Promise<HistoryRide[]> {
  const [condition, parameters] = getCondition(filter);
  return sql.getAll(
    `SELECT id, vehicleId, title, startedAt, distanceM, movingTimeS, avgSpeedMps, maxSpeedMps, thumbnail
     FROM rides WHERE ${condition} ORDER BY startedAtMs DESC, rideKey DESC LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset],
  );
}

/** Sums the matching rides by the local month in which they started. */
export function listMonthTotals(sql: SqlDriver, filter: HistoryFilter): Promise<MonthTotals[]> {
  const [condition, parameters] = getCondition(filter);
  return sql.getAll(
    `SELECT substr(startedAt, 1, 7) AS month, count(*) AS rideCount, total(distanceM) AS distanceM
     FROM rides WHERE ${condition} GROUP BY month`,
    parameters,
  );
}
