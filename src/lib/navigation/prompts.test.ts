import { LENGTH_UNITS } from '@/lib/format/units';
import { replayPath } from '@test/builders/navigation';
import type { Guidance } from './guidance';
import { updatePrompts } from './prompts';

const ROUTE = '0,0 0,995 1000,995';

function collectTexts(guidances: Guidance[], units = LENGTH_UNITS.metric) {
  let givenKeys: readonly string[] = [];
  return guidances.flatMap((guidance) => {
    const update = updatePrompts(givenKeys, guidance, units);
    givenKeys = update.givenKeys;
    return update.text ?? [];
  });
}

test('gives each prompt of a route once', () => {
  expect(collectTexts(replayPath('0,0 0,998 1000,998'))).toEqual([
    'In 200 metres, turn right',
    'Turn right',
    'In 200 metres, finish',
    'You have arrived',
  ]);
});

test('speaks in imperial units', () => {
  expect(collectTexts(replayPath(ROUTE), LENGTH_UNITS.imperial)[0]).toBe('In 650 feet, turn right');
});

test('names a close second turn with the first', () => {
  expect(collectTexts(replayPath('0,0 0,995 70,995 70,2000')).slice(1, 3)).toEqual([
    'Turn right, then turn left',
    'Turn left',
  ]);
});

test('says "off route" once while the rider hovers around the limit', () => {
  const guidances = replayPath(ROUTE, '0,0 60,100 40,200 60,300 40,400 60,500');

  expect(collectTexts(guidances)).toEqual(['You are off route']);
});

test('says "off route" again after the rider has rejoined', () => {
  const guidances = replayPath(ROUTE, '0,0 80,100 0,200 80,300');

  expect(collectTexts(guidances)).toEqual(['You are off route', 'You are off route']);
});
