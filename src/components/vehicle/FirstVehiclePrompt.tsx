import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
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
        <Button
          label="Add vehicle"
          icon="plus"
          size="large"
          onPress={() => router.push('/vehicle/new')}
        />
        <Button label="Restore from a backup" variant="text" onPress={openImportPicker} />
      </ScreenFooter>
    </>
  );
}
