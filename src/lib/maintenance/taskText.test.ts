import { imperialFormatter, metricFormatter } from '@test/builders/formatterFixtures';
import { buildTask } from '@test/builders/maintenance';
import { listTaskProgress } from './taskProgress';
import { describeIntervals, describeTask } from './taskText';

test.each([
  [12_480_000, 'Chain lube due in 120 km'],
  [12_600_300, 'Chain lube due now'],
  [12_605_000, 'Chain lube overdue by 5 km'],
])('at %d m, a task due at 12,600 km reads "%s"', (odometerM, expectedText) => {
  const log = { tasks: [buildTask()], records: [] };
  const [progress] = listTaskProgress(log, { date: '2026-01-01', odometerM });
  expect(describeTask(metricFormatter, progress)).toBe(expectedText);
});

test.each([
  ['2026-01-01', 'Inspection due in 12 months'],
  ['2026-12-31', 'Inspection due in 1 day'],
  ['2027-01-01', 'Inspection due today'],
  ['2027-01-04', 'Inspection overdue by 3 days'],
])('on %s, a task due on 1 January 2027 reads "%s"', (date, expectedText) => {
  const tasks = [buildTask({ name: 'Inspection', intervalM: null, intervalMonths: 12 })];
  const [progress] = listTaskProgress({ tasks, records: [] }, { date, odometerM: 0 });
  expect(describeTask(metricFormatter, progress)).toBe(expectedText);
});

test("intervals are given in the rider's units", () => {
  const task = { intervalM: 1_609_344, intervalMonths: 12 };
  expect(describeIntervals(imperialFormatter, task)).toBe('Every 1,000 mi or 12 months');
});
