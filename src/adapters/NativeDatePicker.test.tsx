import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const LATE_EVENING = new Date(2027, 0, 5, 23, 30);

function createProps() {
  return {
    value: '2027-01-10',
    maximumDate: '2027-01-11',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens the dialog with the value and its maximum', () => {
    render(<NativeDatePicker {...createProps()} />);
    const { value, maximumDate } = getDialogOptions();
    expect([value.getDate(), maximumDate.getDate()]).toEqual([10, 11]);
  });

  it('confirms the local calendar date', () => {
    const props = createProps();
    render(<NativeDatePicker {...props} />);
    getDialogOptions().onValueChange({}, LATE_EVENING);
    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-05');
  });

  it('keeps the dialog across renders, and calls the latest callback', () => {
    const latestProps = createProps();
    render(<NativeDatePicker {...createProps()} />);
    screen.rerender(<NativeDatePicker {...latestProps} />);
    getDialogOptions().onDismiss();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(latestProps.onDismiss).toHaveBeenCalled();
  });

  it('closes the dialog on unmount', () => {
    render(<NativeDatePicker {...createProps()} />);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('confirms the selected date only on Done', async () => {
    const props = createProps();
    render(<NativeDatePicker {...props} />, { wrapper: PaperProvider });
    await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING));
    expect(props.onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-05');
  });
});
