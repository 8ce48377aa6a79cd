import { formatCompactStopwatch, formatDuration, formatStopwatch } from './duration';

test.each([
  [0, '0:00'],
  [2892.9, '48:12'],
  [45_296, '12:34:56'],
])('the stopwatch shows %d s as %s', (durationS, expectedText) => {
  expect(formatStopwatch(durationS)).toBe(expectedText);
});

test('the compact stopwatch drops the seconds from one hour', () => {
  expect(formatCompactStopwatch(45_296)).toEqual({ value: '12:34', unit: 'h' });
});

test.each([
  [45, '45 s'],
  [1200, '20 min'],
  [3590, '1 h'],
  [4960, '1 h 23 min'],
])('%d s in words is %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});
