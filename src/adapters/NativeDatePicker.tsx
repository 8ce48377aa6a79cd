import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useColors, useColorSchemeName } from '@/hooks/useColors';
import { parseCalendarDate, toCalendarDate } from '@/lib/time';
import type { DatePickerProps } from './types';

/** Opens the dialog once: the library's component resets it whenever a callback prop changes. */
function AndroidDateDialog({ value, maximumDate, onConfirm, onDismiss }: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toCalendarDate(date.getTime())));
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseCalendarDate(value),
      maximumDate: parseCalendarDate(maximumDate),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, maximumDate]);

  return null;
}

function IosDateSheet({ value, maximumDate, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  const themeVariant = useColorSchemeName();
  const colors = useColors();
  return (
    <Sheet isVisible title="Choose a date" onDismiss={onDismiss}>
      <DateTimePicker
        value={parseCalendarDate(selectedDate)}
        maximumDate={parseCalendarDate(maximumDate)}
        display="inline"
        themeVariant={themeVariant}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date.getTime()))}
      />
      <Button label="Done" onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}
