import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/format/numberFormatter';
import { writeFuelCsv } from '@/lib/fuelCsv/writeFuelCsv';
import type { FuelEntry, Vehicle } from '@/lib/models';
import { shareTextFile } from '@/services/textFiles';

interface FuelLogActionsProps {
  vehicle: Vehicle;
  entries: readonly FuelEntry[];
}

/** The heading of the list, with the export action. */
export function FuelLogActions({ vehicle, entries }: FuelLogActionsProps): ReactElement {
  const formatter = useFormatter();
  const { adapters, settings } = useServices();
  const exportLog = useAction(
    () =>
      shareTextFile(adapters.files, {
        stem: `${vehicle.name} fuel log`,
        extension: 'csv',
        mimeType: 'text/csv',
        text: writeFuelCsv(vehicle.name, entries, settings.store.getState()),
      }),
    { failureMessage: 'The log could not be exported. Check your free storage and try again.' },
  );

  return (
    <Row style={styles.row}>
      <AppText variant="label" role="heading">
        {formatCount(formatter, entries.length, 'fill-up')}
      </AppText>
      <Button
        label="Export CSV"
        icon="tray-arrow-up"
        variant="text"
        isBusy={exportLog.isPending}
        onPress={exportLog.run}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  button: { paddingHorizontal: spacing.xs },
});
