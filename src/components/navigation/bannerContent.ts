import type { IconName } from '@/components/common/Icon';
import type { ColorRole } from '@/constants/theme';
import { getBearingDeg } from '@/lib/geo/distance';
import { getFollowHeadingDeg } from '@/lib/navigation/followCamera';
import type { Guidance } from '@/lib/navigation/guidance';
import { MANEUVER_LABELS } from '@/lib/navigation/maneuverText';
import type { RouteMatch } from '@/lib/navigation/matchPosition';
import type { RecorderState } from '@/services/rideRecorder/types';
import { MANEUVER_ICONS } from './maneuverIcons';

export interface BannerContent {
  icon: IconName;
  /** The large line: a distance in metres, or words. */
  headline: number | string;
  caption: string;
  colors: Record<'content' | 'background' | 'border', ColorRole>;
}

const GUIDING = { content: 'onPrimary', background: 'primary', border: 'primary' } as const;
const WARNING = { content: 'warning', background: 'warningContainer', border: 'warning' } as const;
const WAITING = { content: 'onSurface', background: 'surface', border: 'outlineVariant' } as const;

const SEARCHING: BannerContent = {
  icon: 'crosshairs-question',
  headline: 'Finding GPS',
  caption: 'Guidance starts shortly',
  colors: WAITING,
};
const NO_SIGNAL: BannerContent = {
  icon: 'crosshairs-off',
  headline: 'No GPS signal',
  caption: 'Guidance is on hold',
  colors: WARNING,
};
const WRONG_WAY: BannerContent = {
  icon: MANEUVER_ICONS['u-turn'],
  headline: 'Wrong way',
  caption: 'Turn around',
  colors: WARNING,
};

/** Clockwise from straight ahead, 45° apart. */
const DIRECTION_ICONS: IconName[] = [
  'arrow-up',
  'arrow-top-right',
  'arrow-right',
  'arrow-bottom-right',
  'arrow-down',
  'arrow-bottom-left',
  'arrow-left',
  'arrow-top-left',
];

function getOffRouteContent(match: RouteMatch): BannerContent {
  const bearingDeg = getBearingDeg(match.rider.position, match.linePosition);
  const relativeDeg = bearingDeg - getFollowHeadingDeg(match) + 360;
  const index = Math.round((relativeDeg / 360) * DIRECTION_ICONS.length) % DIRECTION_ICONS.length;
  return {
    icon: DIRECTION_ICONS[index],
    headline: match.lineDistanceM,
    caption: 'Off route',
    colors: WARNING,
  };
}

export function getBannerContent(
  guidance: Guidance | null,
  signal: RecorderState['signal'],
  routeName: string,
): BannerContent {
  if (guidance === null) return SEARCHING;
  if (guidance.status === 'arrived') {
    const icon = MANEUVER_ICONS.finish;
    return { icon, headline: 'You have arrived', caption: routeName, colors: GUIDING };
  }
  if (signal === 'lost') return NO_SIGNAL;
  if (guidance.status === 'wrongWay') return WRONG_WAY;
  if (guidance.status === 'offRoute') return getOffRouteContent(guidance.match);

  const { kind, distanceM } = guidance.nextManeuver;
  const caption = MANEUVER_LABELS[kind];
  return { icon: MANEUVER_ICONS[kind], headline: distanceM, caption, colors: GUIDING };
}
