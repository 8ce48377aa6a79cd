import type { Fix } from '@/lib/models';
import { buildFixesAlong, parsePath, replayGuidance } from '@test/builders/navigation';
import { createDimmingState, shouldDim, updateDimming } from './dimming';

/** At 10 m/s the turn is passed between seconds 99 and 100. */
const ROUTE = parsePath('0,0 0,995 2000,995');

/** Element n tells whether the screen is dimmed at second n. */
function replayDimming(fixes: Fix[]) {
  let state = createDimmingState(0);
  return replayGuidance(ROUTE, fixes).map((guidance, second) => {
    state = updateDimming(state, guidance, second * 1000);
    return shouldDim(state, second * 1000);
  });
}

function standStill(fix: Fix): Fix[] {
  return Array.from({ length: 60 }, () => ({ ...fix, speedMps: 0 }));
}

test('dims after 45 s without a touch', () => {
  expect(replayDimming(buildFixesAlong(ROUTE)).indexOf(true)).toBe(45);
});

test('brightens 20 s before a turn', () => {
  expect(replayDimming(buildFixesAlong(ROUTE)).indexOf(false, 45)).toBe(80);
});

test('dims again 10 s after the turn', () => {
  expect(replayDimming(buildFixesAlong(ROUTE)).indexOf(true, 80)).toBe(110);
});

test('stays bright when the rider brakes before the turn', () => {
  const fixes = buildFixesAlong(ROUTE).slice(0, 86);

  expect(replayDimming([...fixes, ...standStill(fixes[85])]).at(-1)).toBe(false);
});

test('stays bright while the rider waits within 50 m of a turn', () => {
  expect(replayDimming(standStill(buildFixesAlong(ROUTE)[96]))).not.toContain(true);
});

test('dims while the rider waits far from a turn', () => {
  expect(replayDimming(standStill(buildFixesAlong(ROUTE)[50])).at(-1)).toBe(true);
});

test('stays bright off route', () => {
  expect(replayDimming(buildFixesAlong(parsePath('-100,0 -1000,0')))).not.toContain(true);
});
