import { TextInput } from 'react-native';

/** Confirms the `yyyy-MM-dd` text that a test enters. */
export function FakeDatePicker({ onConfirm }) {
  return <TextInput aria-label="Chosen date" onChangeText={onConfirm} />;
}
