import type { Guidance } from './guidance';

export const DIMMED_BRIGHTNESS = 0.1;

const IDLE_TIMEOUT_MS = 45_000;
const TURN_LEAD_TIME_S = 20;
const TURN_HOLD_MS = 10_000;
/** A rider who waits at a junction has no time to the turn, yet is about to take it. */
const JUNCTION_RADIUS_M = 50;

export interface DimmingState {
  lastTouchAtMs: number;
  /** The manoeuvre that has brightened the screen, until it is passed. Braking does not clear it. */
  approachedManeuverIndex: number | null;
  turnPassedAtMs: number;
  /** The rider is at a junction, off route or riding the wrong way. */
  needsMap: boolean;
}

export function createDimmingState(nowMs: number): DimmingState {
  return {
    lastTouchAtMs: nowMs,
    approachedManeuverIndex: null,
    turnPassedAtMs: -Infinity,
    needsMap: false,
  };
}

export function updateDimming(
  state: DimmingState,
  guidance: Guidance,
  nowMs: number,
): DimmingState {
  const { status, match, nextManeuver, distanceSinceTurnM } = guidance;
  const isOnRoute = status === 'onRoute';
  const isApproaching =
    isOnRoute &&
    (nextManeuver.index === state.approachedManeuverIndex ||
      nextManeuver.distanceM <= TURN_LEAD_TIME_S * match.rider.speedMps);
  const approachedManeuverIndex = isApproaching ? nextManeuver.index : null;
  const hasPassedTurn =
    state.approachedManeuverIndex !== null &&
    state.approachedManeuverIndex !== approachedManeuverIndex;
  const isAtJunction = Math.min(nextManeuver.distanceM, distanceSinceTurnM) <= JUNCTION_RADIUS_M;

  return {
    lastTouchAtMs: state.lastTouchAtMs,
    approachedManeuverIndex,
    turnPassedAtMs: hasPassedTurn ? nowMs : state.turnPassedAtMs,
    needsMap: isOnRoute ? isAtJunction : status !== 'arrived',
  };
}

export function shouldDim(state: DimmingState, nowMs: number): boolean {
  return (
    nowMs - state.lastTouchAtMs >= IDLE_TIMEOUT_MS &&
    nowMs - state.turnPassedAtMs >= TURN_HOLD_MS &&
    state.approachedManeuverIndex === null &&
    !state.needsMap
  );
}
