import type { ReactNode } from 'react';
import { COLORS, FONTS, MIN_TARGET_PT, RADII, SPACING } from '@/constants/design';
import type { DatePickerProps } from '@/types/calendar.types';
import { convertToDueDate, getDueTime } from '@/utils/reminders/due-date';

/** The browser's date input. Unlike a phone's picker, it accepts a typed date outside its range. */
export function FakeDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={convertToDueDate(value)}
      min={convertToDueDate(minimumDate)}
      max={convertToDueDate(maximumDate)}
      onChange={({ target }) => target.value && onChange(getDueTime(target.value))}
      style={{
        height: MIN_TARGET_PT,
        padding: `0 ${SPACING.md}px`,
        border: 0,
        borderRadius: RADII.swatch,
        background: COLORS.page,
        color: COLORS.text,
        font: `15px ${FONTS.semibold}`,
      }}
    />
  );
}
