import { getMonthlyPage } from './monthlyDistances';

const TODAY = '2027-01-31';

test('the first page is the twelve months up to today', () => {
  const { months } = getMonthlyPage([], TODAY, 0);
  expect(months.map(({ month }) => month).join(' ')).toBe(
    '2026-02 2026-03 2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12 2027-01',
  );
});

test('a month without rides has a distance of 0', () => {
  const { months } = getMonthlyPage([{ month: '2026-12', distanceM: 500 }], TODAY, 0);
  expect(months.slice(-3).map(({ distanceM }) => distanceM)).toEqual([0, 500, 0]);
});

test('there is no other page when all rides are on the first', () => {
  const page = getMonthlyPage([{ month: '2026-02', distanceM: 500 }], TODAY, 0);
  expect(page).toMatchObject({ hasPreviousPage: false, hasNextPage: false });
});

test('an older ride is on a previous page', () => {
  const distances = [{ month: '2026-01', distanceM: 500 }];
  expect(getMonthlyPage(distances, TODAY, 0).hasPreviousPage).toBe(true);
  expect(getMonthlyPage(distances, TODAY, -1).months.at(-1)).toEqual(distances[0]);
});

test('a ride from a time zone that is already in the next month is on a next page', () => {
  const distances = [{ month: '2027-02', distanceM: 500 }];
  expect(getMonthlyPage(distances, TODAY, 0).hasNextPage).toBe(true);
  expect(getMonthlyPage(distances, TODAY, 1).months[0]).toEqual(distances[0]);
});
