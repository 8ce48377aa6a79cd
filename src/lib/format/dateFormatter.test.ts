import { createDateFormatter } from './dateFormatter';

const LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  uses24HourClock: true,
};

test('a ride abroad keeps its local month', () => {
  const { formatDate } = createDateFormatter(LOCALE);
  expect(formatDate('2027-02-01T00:30:00.000+09:00', 'monthYear')).toBe('February 2027');
});

test('the time follows the 12-hour setting of the phone', () => {
  const { formatDate } = createDateFormatter({ ...LOCALE, uses24HourClock: false });
  expect(formatDate('2027-02-01T18:30:00.000-05:00', 'time')).toMatch(/^6:30\spm$/);
});
