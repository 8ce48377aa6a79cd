import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, ListCard } from '@/components/common/Card';
import { FigureValue } from '@/components/common/Figure';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { MAX_AUTO_PAUSE_SPEED_MPS, MIN_AUTO_PAUSE_SPEED_MPS } from '@/lib/settings';
import { SettingSwitch } from './SettingControls';

/** A power of two, so that repeated steps are exact. */
const THRESHOLD_STEP_MPS = 0.25;

function AutoPauseThresholdRow(): ReactElement {
  const speedMps = useSetting('autoPauseSpeedMps');
  const updateSettings = useUpdateSettings();
  const lowerMps = Math.max(MIN_AUTO_PAUSE_SPEED_MPS, speedMps - THRESHOLD_STEP_MPS);
  const higherMps = Math.min(MAX_AUTO_PAUSE_SPEED_MPS, speedMps + THRESHOLD_STEP_MPS);
  return (
    <ListRow
      title="Pause below"
      trailing={
        <Row style={styles.stepper}>
          <IconButton
            icon="minus"
            label="Lower the auto-pause speed"
            variant="tonal"
            isDisabled={lowerMps === speedMps}
            onPress={() => updateSettings({ autoPauseSpeedMps: lowerMps })}
          />
          <FigureValue value={useFormatter().formatSpeed(speedMps, 1)} />
          <IconButton
            icon="plus"
            label="Raise the auto-pause speed"
            variant="tonal"
            isDisabled={higherMps === speedMps}
            onPress={() => updateSettings({ autoPauseSpeedMps: higherMps })}
          />
        </Row>
      }
    />
  );
}

export function RidingSection(): ReactElement {
  const isAutoPauseOn = useSetting('autoPause');
  return (
    <Section title="Riding">
      <ListCard>
        <SettingSwitch settingKey="autoPause" title="Auto-pause" />
        <Divider />
        {isAutoPauseOn && (
          <>
            <AutoPauseThresholdRow />
            <Divider />
          </>
        )}
        <SettingSwitch
          settingKey="dimming"
          title="Dim between turns"
          description="Saves battery while navigating"
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ stepper: { gap: spacing.sm } });
