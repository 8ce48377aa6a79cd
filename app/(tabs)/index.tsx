import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { TextScaleLimit, textScaleLimits } from '@/components/common/textScale';
import { LandscapeRideLayout, PortraitRideLayout } from '@/components/ride/RideLayouts';
import { useIsLandscape } from '@/hooks/useAppSize';
import { useRideReadiness } from '@/hooks/useRideReadiness';

export default function RideScreen(): ReactElement {
  const readiness = useRideReadiness();
  const isLandscape = useIsLandscape();
  return (
    <Screen isTab isFullWidth={isLandscape}>
      <TextScaleLimit value={textScaleLimits.riding}>
        {isLandscape ? (
          <LandscapeRideLayout {...readiness} />
        ) : (
          <PortraitRideLayout {...readiness} />
        )}
      </TextScaleLimit>
    </Screen>
  );
}
