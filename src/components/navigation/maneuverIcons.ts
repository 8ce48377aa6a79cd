import type { IconName } from '@/components/common/Icon';
import type { ManeuverKind } from '@/lib/navigation/guidance';

export const MANEUVER_ICONS: Record<ManeuverKind, IconName> = {
  left: 'arrow-left-top',
  right: 'arrow-right-top',
  'slight-left': 'arrow-top-left',
  'slight-right': 'arrow-top-right',
  'u-turn': 'arrow-u-down-left',
  finish: 'flag-checkered',
};
