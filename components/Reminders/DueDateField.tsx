import { addMonths } from 'date-fns/addMonths';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import {
  getDueTimeRange,
  type DueDateFormValues,
} from '@/utils/reminders/create-due-date-form-schema';
import { convertToDueDate, formatDueDate, getDueTime } from '@/utils/reminders/due-date';

const INTERVAL_PRESETS = [
  { label: '6 months', monthCount: 6 },
  { label: '1 year', monthCount: 12 },
  { label: '2 years', monthCount: 24 },
];

interface DueDateFieldProps {
  readonly control: Control<DueDateFormValues>;
  readonly now: Date;
}

export function DueDateField({ control, now }: DueDateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dueDate' });
  useAnnouncement(error?.message ?? null);
  const options = INTERVAL_PRESETS.map(({ label, monthCount }) => ({
    label,
    value: convertToDueDate(addMonths(now, monthCount)),
  }));
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color={COLORS.textSecondary}>
        Remind me in
      </AppText>
      <SegmentedControl label="Remind me in" options={options} value={value} onChange={onChange} />
      <View style={styles.dateRow}>
        <AppText variant="bodyStrong">Date</AppText>
        <DatePicker
          label="Reminder date"
          value={getDueTime(value)}
          {...getDueTimeRange(now)}
          onChange={(date) => onChange(convertToDueDate(date))}
          renderTrigger={(openDialog) => (
            <Button
              label={formatDueDate(value)}
              icon="calendar-outline"
              variant="secondary"
              onPress={openDialog}
            />
          )}
        />
      </View>
      {error && (
        <AppText role="alert" variant="caption" color={COLORS.danger}>
          {error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
});
