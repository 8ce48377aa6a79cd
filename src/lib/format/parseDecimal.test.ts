import { parseDecimal } from './parseDecimal';

test.each([
  ['15,65', 15.65],
  ['15.65', 15.65],
  [' 12 000 ', 12_000],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1_234_567],
  ['1,23,456', 123_456],
  ["12'000", 12_000],
  ['0,125', 0.125],
  [',5', 0.5],
  ['7.', 7],
])('%p is %d in either role', (text, expectedValue) => {
  expect([parseDecimal(text, 'thousands'), parseDecimal(text, 'decimal')]).toEqual([
    expectedValue,
    expectedValue,
  ]);
});

test.each(['12,345', '12.345'])('%p is grouped in an odometer field', (text) => {
  expect(parseDecimal(text, 'thousands')).toBe(12_345);
});

test.each(['12,345', '12.345'])('%p has decimals in a volume field', (text) => {
  expect(parseDecimal(text, 'decimal')).toBe(12.345);
});

test.each(['', '.', 'abc', '-5', '1e3', '1,2,3', '1.234.5'])('%p is rejected', (text) => {
  expect(parseDecimal(text, 'decimal')).toBeNull();
});
