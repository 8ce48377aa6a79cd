import type { ReactElement } from 'react';
import { TitleHeader } from '@/components/common/Header';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { DataSection } from '@/components/settings/DataSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { FuelUnitsSection } from '@/components/settings/FuelUnitsSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { RidingSection } from '@/components/settings/RidingSection';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen isTab>
      <TitleHeader title="Settings" />
      <ScreenContent>
        <DisplaySection />
        <RidingSection />
        <DataSection />
        <FuelUnitsSection />
        <PrivacySection />
      </ScreenContent>
    </Screen>
  );
}
