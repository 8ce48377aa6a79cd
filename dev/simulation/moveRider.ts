import { movePosition } from '@/lib/geo/distance';
import type { Fix } from '@/lib/models';
import type { MeasuredLine } from '@/lib/navigation/measuredLine';
import { getCourseFix } from './getCourseFix';

/** A rider who leaves the course goes this far from it, and waits there. */
const DETOUR_LENGTH_M = 200;

export interface Course {
  line: MeasuredLine;
  /** A loop is ridden without end; on any other course the rider stops at the last point. */
  isLoop: boolean;
}

export interface SimulatedRider {
  speedMps: number;
  /** The rider turns off to the right while this is true, and comes back the same way. */
  isLeavingCourse: boolean;
  courseDistanceM: number;
  detourDistanceM: number;
}

type RiderPosition = Pick<SimulatedRider, 'courseDistanceM' | 'detourDistanceM'>;

/** Returns where the rider is one second later, and the fix that reports it. */
export function moveRider(
  { line, isLoop }: Course,
  { speedMps, isLeavingCourse, courseDistanceM, detourDistanceM }: SimulatedRider,
  timestampMs: number,
): { position: RiderPosition; fix: Fix } {
  if (!isLeavingCourse && detourDistanceM === 0) {
    const stepM = isLoop ? speedMps : Math.min(speedMps, line.lengthM - courseDistanceM);
    const distanceM = isLoop ? (courseDistanceM + stepM) % line.lengthM : courseDistanceM + stepM;
    const fix = getCourseFix(line, distanceM, stepM, timestampMs);
    return { position: { courseDistanceM: distanceM, detourDistanceM }, fix };
  }

  const stepM = isLeavingCourse
    ? Math.min(speedMps, DETOUR_LENGTH_M - detourDistanceM)
    : -Math.min(speedMps, detourDistanceM);
  const junction = getCourseFix(line, courseDistanceM, Math.abs(stepM), timestampMs);
  const bearingDeg = (junction.headingDeg ?? 0) + 90;
  return {
    position: { courseDistanceM, detourDistanceM: detourDistanceM + stepM },
    fix: {
      ...junction,
      ...movePosition(junction, bearingDeg, detourDistanceM + stepM),
      headingDeg: (bearingDeg + (isLeavingCourse ? 0 : 180)) % 360,
    },
  };
}
