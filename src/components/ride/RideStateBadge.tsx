import type { ComponentProps, ReactElement } from 'react';
import { Badge } from '@/components/common/Badge';
import { useRecorder } from '@/hooks/useRecorder';
import type { RideState } from '@/lib/models';

export const RIDE_STATE_DISPLAY = {
  idle: { label: 'Idle', tone: 'neutral', icon: 'circle-outline' },
  recording: { label: 'Recording', tone: 'positive', icon: 'circle' },
  autoPaused: { label: 'Auto-paused', tone: 'warning', icon: 'pause' },
  paused: { label: 'Paused', tone: 'warning', icon: 'pause' },
} satisfies Record<RideState, ComponentProps<typeof Badge>>;

export function RideStateBadge(): ReactElement {
  return <Badge isLarge {...RIDE_STATE_DISPLAY[useRecorder((state) => state.rideState)]} />;
}
