import { imperialFormatter, metricFormatter } from '@test/builders/formatterFixtures';
import { buildRecord } from '@test/builders/maintenance';
import { getErrorMessages } from '@test/getErrorMessages';
import { defineRecordForm } from './recordForm';

const NOW = { date: '2027-01-11', odometerM: 12_478_400 };
const { defaultValues, schema } = defineRecordForm(metricFormatter, null, NOW);

test('a new record is for today and the current odometer', () => {
  expect(schema.parse(defaultValues)).toEqual({ ...NOW, cost: null, note: null });
});

test.each([
  [{ date: '2027-01-12' }, 'Choose today or an earlier day.'],
  [{ odometerM: '12480' }, 'That is above this vehicle’s odometer, 12,478 km.'],
])('%j is rejected', (changes, expectedMessage) => {
  expect(getErrorMessages(schema, { ...defaultValues, ...changes })).toEqual([expectedMessage]);
});

test('a reading within 1 km above the odometer is accepted', () => {
  expect(schema.parse({ ...defaultValues, odometerM: '12479' }).odometerM).toBe(12_479_000);
});

test('an untouched form keeps the stored values, even a reading above the odometer', () => {
  const record = buildRecord({ odometerM: 13_000_000, cost: 12.345, note: '10W-40' });
  const form = defineRecordForm(imperialFormatter, record, NOW);
  expect({ ...record, ...form.schema.parse(form.defaultValues) }).toEqual(record);
});
