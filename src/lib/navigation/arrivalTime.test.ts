import { estimateArrivalMs } from './arrivalTime';

test('extrapolates the average moving speed', () => {
  expect(estimateArrivalMs(6000, { movingTimeS: 60, avgSpeedMps: 10 }, 1000)).toBe(601_000);
});

test.each([
  { movingTimeS: 5, avgSpeedMps: 10 },
  { movingTimeS: 60, avgSpeedMps: 0 },
])('gives no estimate from %j', (totals) => {
  expect(estimateArrivalMs(6000, totals, 0)).toBeNull();
});
