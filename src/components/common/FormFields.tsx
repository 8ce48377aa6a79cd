import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices, useViewAdapters } from '@/hooks/useServices';
import { toCalendarDate } from '@/lib/time';
import { AppText } from './AppText';
import { Field, getInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { SwitchRow } from './ListRow';
import { Fill } from './Row';
import { TextBox, type TextBoxProps } from './TextBox';
import { Touchable } from './Touchable';

/** Binds a control to one field of a react-hook-form form. */
interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A text field. Numbers are text too: pass `inputMode="decimal"` and parse with `parseDecimal`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...textBoxProps
}: ControlledProps<Values, Output> & TextBoxProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={textBoxProps.label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextBox
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...textBoxProps}
      />
    </Field>
  );
}

/** A field for a calendar date up to today. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { DatePicker } = useViewAdapters();
  const { getNowMs } = useServices().adapters;
  const dateText = useFormatter().formatDate(field.value, 'weekdayYear');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Touchable
        label={`${label}: ${dateText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={getInputBoxStyle(useColors(), fieldState.invalid ? 'error' : null)}
      >
        <Fill>
          <AppText variant="input">{dateText}</AppText>
        </Fill>
        <Icon name="calendar-outline" color="onSurfaceVariant" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          maximumDate={toCalendarDate(getNowMs())}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            field.onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

/** A switch row, for use in a `ListCard`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow title={label} description={hint} value={field.value} onChange={field.onChange} />
  );
}
