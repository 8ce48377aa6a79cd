import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useColors, useColorSchemeName } from '@/hooks/useColors';
import { parseCalendarDate, toCalendarDate } from '@/lib/time';
import type { DatePickerProps } from './types';

/** Android shows its own dialog; iOS draws a calendar, which is put in a sheet. */
export function NativeDatePicker({
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  const themeVariant = useColorSchemeName();
  const colors = useColors();
  const dateProps = {
    value: parseCalendarDate(selectedDate),
    maximumDate: parseCalendarDate(maximumDate),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...dateProps}
        onValueChange={(_event, date) => onConfirm(toCalendarDate(date.getTime()))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet isVisible title="Choose a date" onDismiss={onDismiss}>
      <DateTimePicker
        {...dateProps}
        display="inline"
        themeVariant={themeVariant}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date.getTime()))}
      />
      <Button label="Done" onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}
