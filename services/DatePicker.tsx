import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { COLORS } from '@/constants/design';
import type { DatePickerProps } from '@/types/calendar.types';

/** The compact system picker on iOS, and the system dialog on Android. */
export function DatePicker({
  label,
  onChange,
  renderTrigger,
  ...dateProps
}: DatePickerProps): ReactNode {
  const pickerProps = {
    ...dateProps,
    mode: 'date',
    onValueChange: (_event: unknown, date: Date): void => onChange(date),
  } as const;

  if (Platform.OS === 'android')
    return renderTrigger(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant="light"
      accentColor={COLORS.accent}
    />
  );
}
