import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Row } from '@/components/common/Row';
import { ScreenFooter } from '@/components/common/Screen';
import { useImportPicker } from '@/hooks/useImportPicker';

export function FirstVehiclePrompt(): ReactElement {
  const openImportPicker = useImportPicker();
  return (
    <>
      <EmptyState
        icon="motorbike"
        title="Add your first vehicle"
        message={'Every ride you record adds to its odometer.\nNo account needed.'}
      />
      <ScreenFooter>
        <Row style={styles.actions}>
          <Button
            label="Add vehicle"
            icon="plus"
            size="large"
            style={styles.action}
            onPress={() => router.push('/vehicle/new')}
          />
          <Button
            label="Restore from a backup"
            variant="text"
            onPress={openImportPicker}
            style={styles.action}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons share a line on a rotated phone, which has no height for both and the message.
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, flexBasis: 240 },
});
