import { type ReactElement, useState } from 'react';
import type { DatePickerProps } from '@/adapters/types';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { spacing, typography } from '@/constants/theme';
import { useColorSchemeName } from '@/hooks/useColors';

export function BrowserDatePicker({
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet isVisible title="Choose a date" onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Chosen date"
        value={selectedDate}
        max={maximumDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={{ ...typography.input, padding: spacing.lg, colorScheme: useColorSchemeName() }}
      />
      <Button label="Done" isDisabled={!selectedDate} onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}
