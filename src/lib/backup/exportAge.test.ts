import { describeLastExport, isExportReminderDue } from './exportAge';

const NOW_MS = new Date(2027, 2, 31, 9).getTime();
const getDaysAgoMs = (dayCount: number) => new Date(2027, 2, 31 - dayCount, 20).getTime();

test.each([
  ['no ride is unexported', null, null, false],
  ['a ride has been unexported for 29 days', getDaysAgoMs(29), null, false],
  ['a ride has been unexported for 30 days', getDaysAgoMs(30), null, true],
  ['it was dismissed 29 days ago', getDaysAgoMs(90), getDaysAgoMs(29), false],
  ['it was dismissed 30 days ago', getDaysAgoMs(90), getDaysAgoMs(30), true],
])('whether the reminder is due when %s', (_name, rideAtMs, dismissedAtMs, expected) => {
  expect(isExportReminderDue(rideAtMs, dismissedAtMs, NOW_MS)).toBe(expected);
});

test.each([
  [null, 'Not exported yet'],
  [getDaysAgoMs(0), 'Last export today'],
  [getDaysAgoMs(1), 'Last export yesterday'],
  [getDaysAgoMs(12), 'Last export 12 days ago'],
])('describes an export at %s as "%s"', (lastExportAtMs, expected) => {
  expect(describeLastExport(lastExportAtMs, NOW_MS)).toBe(expected);
});
