import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/Button/TextButton';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MIN_TARGET_PT, SPACING } from '@/constants/design';
import { useEventStatus } from '@/hooks/reminders/useEventStatus';
import type { Reminder, ReminderEventStatus } from '@/types/reminder.types';

const STATUS_TEXT: Readonly<
  Record<ReminderEventStatus, { message: string; actionLabel?: string }>
> = {
  current: { message: 'In your calendar' },
  missing: { message: 'No calendar event', actionLabel: 'Add event' },
  outdated: { message: 'Event is on another day', actionLabel: 'Move event' },
  unknown: { message: 'Can’t check your calendar', actionLabel: 'Reconnect' },
};

export function EventStatusRow({ reminder }: { readonly reminder: Reminder }): ReactNode {
  const { status, addEvent } = useEventStatus(reminder);
  if (!status) return <View style={styles.row} />;
  const { message, actionLabel } = STATUS_TEXT[status];
  return (
    <View style={styles.row}>
      <Icon
        name={actionLabel ? 'alert-circle' : 'checkmark-circle'}
        size={17}
        color={actionLabel ? COLORS.warning : COLORS.success}
      />
      <AppText variant="caption" color={COLORS.textSecondary} style={styles.message}>
        {message}
      </AppText>
      {!!actionLabel && <TextButton label={actionLabel} onPress={addEvent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1 },
});
