import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { useAction } from '@/hooks/useAction';
import type { StartBlocker } from '@/hooks/useRideReadiness';
import { useServices } from '@/hooks/useServices';

interface Prompt {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
}

const PROMPTS: Record<StartBlocker, Prompt> = {
  noVehicle: {
    icon: 'motorbike',
    title: 'Add a vehicle to start',
    message: 'Each ride adds to the odometer of the vehicle that you rode.',
    actionLabel: 'Add vehicle',
  },
  undetermined: {
    icon: 'map-marker-outline',
    title: 'Waywiser needs your location',
    message: 'It is used only while you record a ride, and your track stays on this phone.',
    actionLabel: 'Allow location',
  },
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location access is off',
    message: 'Rides are measured by GPS. Allow location for Waywiser while you use the app.',
    actionLabel: 'Open settings',
  },
  approximate: {
    icon: 'map-marker-radius-outline',
    title: 'Precise location is off',
    message:
      'An approximate location cannot measure a ride. Switch on precise location for Waywiser.',
    actionLabel: 'Open settings',
  },
  servicesOff: {
    icon: 'crosshairs-off',
    title: 'Location is switched off',
    message: 'Switch on location on your phone. It works in flight mode too.',
    actionLabel: 'Open settings',
  },
};

/** Explains what keeps a ride from being recorded, with the one action that resolves it. */
export function StartPrompt({ blocker }: { blocker: StartBlocker }): ReactElement {
  const { location } = useServices().adapters;
  const { actionLabel, ...noticeProps } = PROMPTS[blocker];
  const resolveBlocker = useAction(
    async () => {
      if (blocker === 'noVehicle') router.push('/vehicle/new');
      else if (blocker === 'undetermined') await location.requestAccess();
      else await location.openSettings(blocker);
    },
    { failureMessage: 'Open your phone’s settings and allow location for Waywiser.' },
  );
  const isSetupStep = blocker === 'noVehicle' || blocker === 'undetermined';

  return (
    <Notice tone={isSetupStep ? 'positive' : 'warning'} {...noticeProps}>
      <Button label={actionLabel} onPress={() => resolveBlocker.run()} />
    </Notice>
  );
}
