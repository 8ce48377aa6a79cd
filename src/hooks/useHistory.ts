import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listHistoryRides, listMonthTotals } from '@/db/historyRepository';
import {
  createHistoryItems,
  type HistoryFilter,
  type HistoryItem,
  type HistoryRide,
  type MonthTotals,
} from '@/lib/rides/history';
import { useServices } from './useServices';

/** Several screens of rows. */
const PAGE_SIZE = 50;

interface HistoryPage {
  rides: HistoryRide[];
  /** The first page carries the totals of all months. */
  monthTotals: MonthTotals[];
}

function selectItems({ pages }: { pages: HistoryPage[] }): HistoryItem[] {
  return createHistoryItems(
    pages.flatMap((page) => page.rides),
    pages[0].monthTotals,
  );
}

export function useHistory(filter: HistoryFilter): UseInfiniteQueryResult<HistoryItem[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: ({ pageParam: offset }) =>
      database.read(async (sql) => ({
        rides: await listHistoryRides(sql, filter, { offset, limit: PAGE_SIZE }),
        monthTotals: offset === 0 ? await listMonthTotals(sql, filter) : [],
      })),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.rides.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}
