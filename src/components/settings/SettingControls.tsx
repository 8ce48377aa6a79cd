import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/common/ListRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import type { Settings } from '@/lib/settings';

type ChoiceKey = 'theme' | 'units' | 'volumeUnit' | 'consumptionUnit';

interface SettingChoiceProps<Key extends ChoiceKey> {
  settingKey: Key;
  label: string;
  labelsByValue: Record<Settings[Key], string>;
}

export function SettingChoice<Key extends ChoiceKey>({
  settingKey,
  label,
  labelsByValue,
}: SettingChoiceProps<Key>): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl<string>
      label={label}
      options={Object.entries<string>(labelsByValue).map(([value, text]) => ({
        value,
        label: text,
      }))}
      value={useSetting(settingKey)}
      onChange={(value) => updateSettings({ [settingKey]: value })}
    />
  );
}

interface SettingSwitchProps {
  settingKey: 'autoPause' | 'dimming' | 'showsMapTiles';
  title: string;
  description?: string;
}

export function SettingSwitch({ settingKey, ...textProps }: SettingSwitchProps): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      {...textProps}
      value={useSetting(settingKey)}
      onChange={(value) => updateSettings({ [settingKey]: value })}
    />
  );
}
