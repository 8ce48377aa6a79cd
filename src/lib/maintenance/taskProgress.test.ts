import type { MaintenanceRecord, MaintenanceTask } from '@/lib/models';
import { buildRecord, buildTask } from '@test/builders/maintenance';
import { type DatedReading, listTaskProgress } from './taskProgress';

const BASELINE = { date: '2026-01-01', odometerM: 12_000_000 };

function getUrgentInterval(
  task: Partial<MaintenanceTask>,
  now: Partial<DatedReading>,
  records: MaintenanceRecord[] = [],
) {
  const log = { tasks: [buildTask(task)], records };
  return listTaskProgress(log, { ...BASELINE, ...now })[0].intervals[0];
}

test.each([
  [600, 479, 'ok'],
  [600, 480, 'dueSoon'],
  [600, 600, 'dueSoon'],
  [600, 601, 'overdue'],
  [15_000, 13_999, 'ok'],
  [15_000, 14_000, 'dueSoon'],
])('an interval of %d km is, after %d km, %s', (intervalKm, elapsedKm, expectedStatus) => {
  const now = { odometerM: BASELINE.odometerM + elapsedKm * 1000 };
  expect(getUrgentInterval({ intervalM: intervalKm * 1000 }, now).status).toBe(expectedStatus);
});

test.each([
  [12, '2026-12-01', 'ok'],
  [12, '2026-12-02', 'dueSoon'],
  [12, '2027-01-01', 'dueSoon'],
  [12, '2027-01-02', 'overdue'],
  [1, '2026-01-25', 'ok'],
  [1, '2026-01-26', 'dueSoon'],
])(
  'an interval of %d months from 1 January 2026 is, on %s, %s',
  (intervalMonths, date, expectedStatus) => {
    expect(getUrgentInterval({ intervalM: null, intervalMonths }, { date }).status).toBe(
      expectedStatus,
    );
  },
);

test('the fraction is the elapsed part of the interval', () => {
  expect(getUrgentInterval({}, { odometerM: 12_150_000 }).fraction).toBe(0.25);
});

test('a month from 31 January ends on the last day of February', () => {
  const task = { intervalM: null, intervalMonths: 1, baselineDate: '2026-01-31' };
  expect(getUrgentInterval(task, { date: '2026-01-31' })).toMatchObject({ dueDate: '2026-02-28' });
});

test.each([
  ['distance', { odometerM: 12_700_000 }],
  ['time', { date: '2027-02-01' }],
])('with two intervals, %s decides when it elapses first', (kind, now) => {
  expect(getUrgentInterval({ intervalMonths: 12 }, now)).toMatchObject({ kind, status: 'overdue' });
});

test("the task's newest record restarts the interval", () => {
  const records = [
    buildRecord({ taskId: 'other-task', odometerM: 12_900_000 }),
    buildRecord({ odometerM: 12_800_000 }),
    buildRecord({ odometerM: 12_300_000 }),
  ];
  expect(getUrgentInterval({}, { odometerM: 12_900_000 }, records)).toMatchObject({
    dueOdometerM: 13_400_000,
    remainingM: 500_000,
  });
});

test('tasks sort by status, then by elapsed fraction', () => {
  const tasks = [
    buildTask({ id: 'ok-50%', intervalM: 18_000_000 }),
    buildTask({ id: 'ok-89%', intervalM: 10_100_000 }),
    buildTask({ id: 'due-soon-83%', intervalM: 600_000, baselineOdometerM: 20_500_000 }),
    buildTask({ id: 'overdue', intervalM: 8_000_000 }),
  ];
  const progress = listTaskProgress({ tasks, records: [] }, { ...BASELINE, odometerM: 21_000_000 });
  expect(progress.map(({ task }) => task.id)).toEqual([
    'overdue',
    'due-soon-83%',
    'ok-89%',
    'ok-50%',
  ]);
});
