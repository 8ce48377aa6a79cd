import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { LandscapeRideLayout, PortraitRideLayout } from '@/components/ride/RideLayouts';
import { useIsLandscape } from '@/hooks/useAppSize';
import { useRideReadiness } from '@/hooks/useRideReadiness';

export default function RideScreen(): ReactElement {
  const readiness = useRideReadiness();
  const isLandscape = useIsLandscape();
  return (
    <Screen isTab isFullWidth={isLandscape}>
      {isLandscape ? <LandscapeRideLayout {...readiness} /> : <PortraitRideLayout {...readiness} />}
    </Screen>
  );
}
