import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { DatePicker } from '@/services/DatePicker';

const CHOSEN_DATE = new Date('2028-03-14T09:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 } };

function renderDatePicker() {
  const onChange = jest.fn();
  render(
    <DatePicker
      label="Reminder date"
      value={new Date('2028-01-07T09:00')}
      minimumDate={new Date('2027-01-08T09:00')}
      maximumDate={new Date('2042-01-07T09:00')}
      onChange={onChange}
      renderTrigger={(openDialog) => <Text onPress={openDialog}>Jan 7, 2028</Text>}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

describe('DatePicker', () => {
  it('reports the date chosen in the inline picker on iOS', () => {
    const onChange = renderDatePicker();

    fireEvent(screen.getByLabelText('Reminder date'), 'change', CHANGE_EVENT);

    expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  it('opens a dialog from the trigger on Android, and reports its date', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange?.(CHANGE_EVENT, CHOSEN_DATE));
    const onChange = renderDatePicker();

    fireEvent.press(screen.getByText('Jan 7, 2028'));

    expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  });
});
