import { attachUnits } from './attachUnits';

test.each([
  ['range ~265 km', 'range ~265\u00A0km'],
  ['1 h 23 min', '1\u00A0h 23\u00A0min'],
  ['4.3 L/100 km', '4.3\u00A0L/100\u00A0km'],
])('joins the numbers in "%s" to their units', (text, expectedText) => {
  expect(attachUnits(text)).toBe(expectedText);
});

test('leaves a word that only starts like a unit', () => {
  expect(attachUnits('2 service records')).toBe('2 service records');
});
