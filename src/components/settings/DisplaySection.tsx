import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { SettingChoice } from './SettingControls';

export function DisplaySection(): ReactElement {
  return (
    <Section title="Display">
      <Card>
        <SettingChoice
          settingKey="theme"
          label="Theme"
          labelsByValue={{ light: 'Light', dark: 'Dark', system: 'System' }}
        />
        <SettingChoice
          settingKey="units"
          label="Distance unit"
          labelsByValue={{ metric: 'Kilometres', imperial: 'Miles' }}
        />
      </Card>
    </Section>
  );
}
