import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { SettingChoice } from './SettingControls';

export function FuelUnitsSection(): ReactElement {
  return (
    <Section title="Fuel units">
      <Card>
        <SettingChoice
          settingKey="volumeUnit"
          label="Volume unit"
          labelsByValue={{ litre: 'Litres', usGallon: 'US gallons', ukGallon: 'UK gallons' }}
        />
        <SettingChoice
          settingKey="consumptionUnit"
          label="Consumption unit"
          labelsByValue={{
            litresPer100Km: 'L/100 km',
            kmPerLitre: 'km/L',
            usMpg: 'US mpg',
            ukMpg: 'UK mpg',
          }}
        />
      </Card>
    </Section>
  );
}
