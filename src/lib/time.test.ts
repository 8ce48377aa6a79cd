import { parseCalendarDate, parseWallClock, toCalendarDate, toLocalIsoDateTime } from './time';

test('a local ISO time denotes the same instant', () => {
  expect(Date.parse(toLocalIsoDateTime(1_799_000_000_123))).toBe(1_799_000_000_123);
});

test('a local ISO time has a numeric offset', () => {
  expect(toLocalIsoDateTime(0)).toMatch(/[+-]\d\d:\d\d$/);
});

test('a calendar date survives conversion to a Date', () => {
  expect(toCalendarDate(parseCalendarDate('2027-03-28').getTime())).toBe('2027-03-28');
});

test('the wall clock ignores the UTC offset', () => {
  expect(parseWallClock('2027-02-01T00:30:00.000+09:00').toISOString()).toBe(
    '2027-02-01T00:30:00.000Z',
  );
});
