import { METRES_PER_MILE } from '@/lib/format/units';
import { listTaskSuggestions } from './taskSuggestions';

function listNames(...parameters: Parameters<typeof listTaskSuggestions>) {
  return listTaskSuggestions(...parameters).map(({ name }) => name);
}

test('suggestions depend on the vehicle type', () => {
  expect(listNames('car', 'metric', [])).toContain('Oil change');
  expect(listNames('bicycle', 'metric', [])).not.toContain('Oil change');
});

test('an existing task is not suggested', () => {
  expect(listNames('car', 'metric', [{ name: 'oil change' }])).not.toContain('Oil change');
});

test('intervals are round numbers in miles', () => {
  expect(listTaskSuggestions('car', 'imperial', [])[0].intervalM).toBe(10_000 * METRES_PER_MILE);
});
