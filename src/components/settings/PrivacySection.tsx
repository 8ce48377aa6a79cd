import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card, ListCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { spacing } from '@/constants/theme';
import { SettingSwitch } from './SettingControls';

const PRIVACY_STATEMENT = [
  {
    title: 'Your data stays on this phone',
    text: 'Waywiser stores your vehicles, rides with their GPS tracks, routes, fill-ups, service records and settings here, and sends them nowhere unless you export or share them. There is no account, no advertising and no analytics of our own.',
  },
  {
    title: 'It is left out of cloud backups',
    text: 'iCloud and Google backups do not include it, so an export is your only backup. Android may still copy it directly to a new phone when you set one up.',
  },
  {
    title: 'What the map provider learns',
    text: 'While a map is shown and map tiles are on, Apple (on iPhone) or Google (on Android) sees your IP address and the area in view, which during navigation is where you are. Google also collects device details, a pseudonymous identifier, map crash reports and how you move the map. With map tiles off, Waywiser uses no network at all.',
  },
  {
    title: 'What your phone does',
    text: 'Your phone’s own location and speech services supply your position and speak the turn prompts. Your phone’s settings decide whether they use the network.',
  },
];

export function PrivacySection(): ReactElement {
  return (
    <Section title="Privacy">
      <ListCard>
        <SettingSwitch
          settingKey="showsMapTiles"
          title="Map tiles"
          description="When off, lines are drawn on a plain background"
        />
      </ListCard>
      <Card>
        {PRIVACY_STATEMENT.map(({ title, text }) => (
          <View key={title} style={styles.paragraph}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary">{text}</AppText>
          </View>
        ))}
      </Card>
      <AppText variant="secondary" style={styles.version}>
        {`Waywiser ${Constants.expoConfig?.version ?? ''}`}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: spacing.xs },
  version: { textAlign: 'center', paddingTop: spacing.sm },
});
