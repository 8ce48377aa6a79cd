import { addMonths } from 'date-fns/addMonths';
import { parseCalendarDate, toCalendarDate } from '@/lib/time';

/** A calendar month, `yyyy-MM`. Months sort as text. */
export type CalendarMonth = string;

export interface MonthlyDistance {
  month: CalendarMonth;
  distanceM: number;
}

export interface MonthlyPage {
  /** Twelve consecutive months, oldest first. */
  months: MonthlyDistance[];
  hasPreviousPage: boolean;
  hasNextPage: boolean;
}

const MONTHS_PER_PAGE = 12;

function shiftMonth(isoDate: string, monthCount: number): CalendarMonth {
  const date = addMonths(parseCalendarDate(isoDate), monthCount);
  return toCalendarDate(date.getTime()).slice(0, 'yyyy-MM'.length);
}

/**
 * Returns the twelve months that end `pageOffset` years after the month of `today`, with 0 m for
 * each month that `distances` lacks.
 */
export function getMonthlyPage(
  distances: readonly MonthlyDistance[],
  today: string,
  pageOffset: number,
): MonthlyPage {
  const distancesByMonth = new Map(distances.map(({ month, distanceM }) => [month, distanceM]));
  const months = Array.from({ length: MONTHS_PER_PAGE }, (_, index) => {
    const month = shiftMonth(today, (pageOffset - 1) * MONTHS_PER_PAGE + index + 1);
    return { month, distanceM: distancesByMonth.get(month) ?? 0 };
  });
  const firstMonth = months[0].month;
  const lastMonth = months[MONTHS_PER_PAGE - 1].month;
  return {
    months,
    hasPreviousPage: pageOffset > 0 || distances.some(({ month }) => month < firstMonth),
    hasNextPage: pageOffset < 0 || distances.some(({ month }) => month > lastMonth),
  };
}
