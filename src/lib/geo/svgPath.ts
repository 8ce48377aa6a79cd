import type { Point } from './projection';

/** Returns SVG path data with one subpath per run of points, rounded to a tenth of a point. */
export function toSvgPath(runs: readonly (readonly Point[])[]): string {
  return runs
    .map((run) => `M${run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}
