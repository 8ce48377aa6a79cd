import type { LengthUnits } from '@/lib/format/units';
import type { Guidance } from './guidance';
import { formatSpokenDistance, MANEUVER_LABELS } from './maneuverText';

/** A prompt is due `timeS` before its manoeuvre, and at least `distanceM` before it. */
interface Lead {
  timeS: number;
  distanceM: number;
}

const ADVANCE_LEAD: Lead = { timeS: 20, distanceM: 100 };
/** Any later, the prompt at the turn would interrupt the advance prompt. */
const LATEST_ADVANCE_LEAD: Lead = { timeS: 8, distanceM: 40 };
const TURN_LEAD: Lead = { timeS: 4, distanceM: 20 };
/** Half the off-route distance, so that riding along that limit does not repeat "Off route". */
const REJOIN_DISTANCE_M = 25;

const STATUS_PROMPTS = {
  offRoute: 'You are off route',
  wrongWay: 'Wrong way. Turn around when it is safe',
  arrived: 'You have arrived',
};

interface Prompt {
  key: string;
  text: string;
}

export interface PromptUpdate {
  /** Identifies the prompts given since the rider last joined the route. */
  givenKeys: readonly string[];
  /** What to say now, if anything. */
  text: string | null;
}

function getDuePrompt(guidance: Guidance, units: LengthUnits): Prompt | null {
  const { status, match, nextManeuver, followingManeuver } = guidance;
  if (status !== 'onRoute') return { key: status, text: STATUS_PROMPTS[status] };

  const { index, kind, distanceM } = nextManeuver;
  const isWithin = (lead: Lead): boolean =>
    distanceM <= Math.max(lead.distanceM, lead.timeS * match.rider.speedMps);

  if (kind !== 'finish' && isWithin(TURN_LEAD)) {
    const followingClause = followingManeuver
      ? `, then ${toClause(MANEUVER_LABELS[followingManeuver.kind])}`
      : '';
    return { key: `turn ${index}`, text: MANEUVER_LABELS[kind] + followingClause };
  }
  if (isWithin(ADVANCE_LEAD) && !isWithin(LATEST_ADVANCE_LEAD)) {
    const text = `In ${formatSpokenDistance(distanceM, units)}, ${toClause(MANEUVER_LABELS[kind])}`;
    return { key: `advance ${index}`, text };
  }
  return null;
}

function toClause(label: string): string {
  return label[0].toLowerCase() + label.slice(1);
}

/** Gives each prompt once. Rejoining the route makes all of them available again. */
export function updatePrompts(
  previousKeys: readonly string[],
  guidance: Guidance,
  units: LengthUnits,
): PromptUpdate {
  const hasRejoined =
    guidance.status === 'onRoute' &&
    guidance.match.lineDistanceM <= REJOIN_DISTANCE_M &&
    previousKeys.some((key) => key in STATUS_PROMPTS);
  const givenKeys = hasRejoined ? [] : previousKeys;
  const prompt = getDuePrompt(guidance, units);
  return prompt === null || givenKeys.includes(prompt.key)
    ? { givenKeys, text: null }
    : { givenKeys: [...givenKeys, prompt.key], text: prompt.text };
}
