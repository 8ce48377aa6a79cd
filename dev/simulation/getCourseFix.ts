import { getBearingDeg } from '@/lib/geo/distance';
import type { Fix } from '@/lib/models';
import { getPositionAt, type MeasuredLine } from '@/lib/navigation/measuredLine';

const HEADING_SPAN_M = 5;

/** Returns the fix of a rider who is `distanceM` along `course`, over rolling hills. */
export function getCourseFix(
  course: MeasuredLine,
  distanceM: number,
  speedMps: number,
  timestampMs: number,
): Fix {
  return {
    ...getPositionAt(course, distanceM),
    timestampMs,
    speedMps,
    accuracyM: 4,
    headingDeg: getBearingDeg(
      getPositionAt(course, distanceM - HEADING_SPAN_M),
      getPositionAt(course, distanceM + HEADING_SPAN_M),
    ),
    altitudeM: 620 + 70 * Math.sin(distanceM / 4100) + 18 * Math.sin(distanceM / 900),
  };
}
