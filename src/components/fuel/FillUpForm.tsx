import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, ListCard } from '@/components/common/Card';
import { FormContent } from '@/components/common/FormContent';
import { DateField, SwitchField, TextField } from '@/components/common/FormFields';
import { Row } from '@/components/common/Row';
import { UpdateOdometerButton } from '@/components/vehicle/UpdateOdometerButton';
import { insertFuelEntry, updateFuelEntry } from '@/db/fuelEntryRepository';
import { useFillUpForm } from '@/hooks/useFillUpForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormScreen } from '@/hooks/useFormScreen';
import type { FillUpFormData } from '@/hooks/useFuelEntries';
import { useServices } from '@/hooks/useServices';
import { DeleteFillUpButton } from './DeleteFillUpButton';

/** At the default text size. Volume and Cost get a line each when two of these do not fit. */
const MIN_AMOUNT_WIDTH = 130;

export function FillUpForm(formData: FillUpFormData): ReactElement {
  const { vehicle, editedEntry } = formData;
  const { units, currencySymbol } = useFormatter();
  const { createId } = useServices().adapters;
  const { form, readingAboveTotalM } = useFillUpForm(formData);
  const { control } = form;
  const amountStyle = {
    flexGrow: 1,
    flexBasis: MIN_AMOUNT_WIDTH * useWindowDimensions().fontScale,
  };
  const formScreen = useFormScreen(
    form,
    (sql, fillUp) =>
      editedEntry
        ? updateFuelEntry(sql, editedEntry.id, fillUp)
        : insertFuelEntry(sql, { ...fillUp, id: createId(), vehicleId: vehicle.id }),
    'Fill-up saved',
  );

  return (
    <FormContent {...formScreen}>
      <DateField control={control} name="date" label="Date" />
      <Row style={styles.amounts}>
        <View style={amountStyle}>
          <TextField
            control={control}
            name="volumeL"
            label="Volume"
            suffix={units.volume.symbol}
            inputMode="decimal"
          />
        </View>
        <View style={amountStyle}>
          <TextField
            control={control}
            name="cost"
            label="Cost"
            placeholder="Optional"
            suffix={currencySymbol}
            inputMode="decimal"
          />
        </View>
      </Row>
      <TextField
        control={control}
        name="odometerM"
        label="Odometer"
        hint={`${vehicle.name}, as on its dashboard`}
        suffix={units.distance.symbol}
        inputMode="decimal"
      />
      {readingAboveTotalM !== null && (
        <UpdateOdometerButton
          vehicleId={vehicle.id}
          readingM={readingAboveTotalM}
          onUpdated={() => form.clearErrors('odometerM')}
        />
      )}
      <ListCard>
        <SwitchField
          control={control}
          name="fullTank"
          label="Full tank"
          hint="Filled to the brim"
        />
        <Divider />
        <SwitchField
          control={control}
          name="hasMissedPreviousEntry"
          label="Missed a fill-up before this"
          hint="Keeps this tank out of your figures"
        />
      </ListCard>
      <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {editedEntry && (
        <DeleteFillUpButton entry={editedEntry} onDeleted={formScreen.leaveGuard.leave} />
      )}
    </FormContent>
  );
}

const styles = StyleSheet.create({
  amounts: { flexWrap: 'wrap', alignItems: 'flex-start' },
});
