import { imperialFormatter, metricFormatter } from '@test/builders/formatterFixtures';
import { buildTask } from '@test/builders/maintenance';
import { getErrorMessages } from '@test/getErrorMessages';
import { defineTaskForm } from './taskForm';

const NOW = { date: '2027-01-11', odometerM: 12_478_400 };
const { defaultValues, schema } = defineTaskForm(metricFormatter, null, NOW);
const validInput = { ...defaultValues, name: 'Chain lube', intervalM: '600' };

test('a new task counts from today and the current odometer', () => {
  expect(schema.parse(validInput)).toEqual({
    name: 'Chain lube',
    intervalM: 600_000,
    intervalMonths: null,
    baselineDate: NOW.date,
    baselineOdometerM: NOW.odometerM,
  });
});

test.each([
  [{ intervalM: '' }, 'Enter a distance, a time or both.'],
  [{ intervalM: '0' }, 'Enter a distance from 1 to 2,000,000 km.'],
  [{ intervalMonths: '0' }, 'Enter whole months from 1 to 240.'],
  [{ intervalMonths: '1.5' }, 'Enter whole months from 1 to 240.'],
  [{ intervalMonths: '241' }, 'Enter whole months from 1 to 240.'],
])('%j is rejected', (changes, expectedMessage) => {
  expect(getErrorMessages(schema, { ...validInput, ...changes })).toEqual([expectedMessage]);
});

test('an untouched form keeps the stored values', () => {
  const task = buildTask({ intervalMonths: 6 });
  const form = defineTaskForm(imperialFormatter, task, NOW);
  expect({ ...task, ...form.schema.parse(form.defaultValues) }).toEqual(task);
});
