import { createNumberFormatter } from '@/lib/format/numberFormatter';
import { getDefaultSettings } from '@/lib/settings';
import { imperialFormatter, metricFormatter } from '@test/builders/formatterFixtures';
import { getErrorMessages } from '@test/getErrorMessages';
import { createCostField, createOdometerField } from './numberFields';

describe('odometer field', () => {
  const { schema } = createOdometerField(metricFormatter, null);

  test.each(['12345', '12,345', '12.345', ' 12 345 '])('parses "%s" as 12,345 km', (text) => {
    expect(schema.parse(text)).toBe(12_345_000);
  });

  test('accepts both limits', () => {
    expect([schema.parse('0'), schema.parse('2000000')]).toEqual([0, 2_000_000_000]);
  });

  test.each(['', '-1', '2000001', '1e3', 'twelve'])('rejects "%s"', (text) => {
    expect(getErrorMessages(schema, text)).toEqual(['Enter a reading from 0 to 2,000,000 km.']);
  });

  test('converts miles to metres', () => {
    expect(createOdometerField(imperialFormatter, null).schema.parse('1000')).toBe(1_609_344);
  });

  test('names a limit in miles that it accepts', () => {
    const field = createOdometerField(imperialFormatter, null);
    expect(getErrorMessages(field.schema, '1242743')).toEqual([
      'Enter a reading from 0 to 1,242,742 mi.',
    ]);
    expect(getErrorMessages(field.schema, '1242742')).toEqual([]);
  });

  test('yields the exact stored value for untouched text', () => {
    const field = createOdometerField(imperialFormatter, 12_000_123.4);
    expect(field.initialText).toBe('7457');
    expect(field.schema.parse(field.initialText)).toBe(12_000_123.4);
  });
});

describe('cost field', () => {
  const { schema } = createCostField(metricFormatter, 20);

  test.each([
    ['15,65', 15.65],
    ['15.65', 15.65],
    ['1,250', 1250],
    ['0', 0],
    [' ', null],
  ])('parses "%s" as %s', (text, expectedCost) => {
    expect(schema.parse(text)).toBe(expectedCost);
  });

  test.each([
    ['KWD', 4.25],
    ['JPY', 4250],
  ])('parses "4.250" in %s as %s', (currencyCode, expectedCost) => {
    const locale = { languageTag: 'en', regionCode: null, currencyCode, uses24HourClock: true };
    const formatter = createNumberFormatter(locale, getDefaultSettings(null));
    expect(createCostField(formatter, null).schema.parse('4.250')).toBe(expectedCost);
  });

  test.each([
    [14.5, '14.50'],
    [20, '20'],
  ])('shows a stored %s as "%s"', (storedCost, expectedText) => {
    expect(createCostField(metricFormatter, storedCost).initialText).toBe(expectedText);
  });

  test('rejects a negative cost', () => {
    expect(getErrorMessages(schema, '-5')).toEqual(['Enter a cost from 0 to 1,000,000,000.']);
  });
});
