import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useExportReminder } from '@/hooks/useExportReminder';

/** Asks for an export once rides have gone without one for a month; otherwise renders nothing. */
export function ExportReminder(): ReactElement | null {
  const { isDue, dismiss } = useExportReminder();
  if (!isDue) return null;
  return (
    <Notice
      icon="archive-alert-outline"
      title="Time for a backup"
      message="Some of your rides are only on this phone."
    >
      <Row style={styles.actions}>
        <Button label="Not now" variant="plain" onPress={dismiss} />
        <Button label="Export data" onPress={() => router.navigate('/backup/export')} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
