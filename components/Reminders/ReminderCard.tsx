import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Divider } from '@/components/List/Divider';
import { EventStatusRow } from '@/components/Reminders/EventStatusRow';
import { StoredPaintRow } from '@/components/Rooms/StoredPaintRow';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { openColorScreen } from '@/hooks/open-color-screen';
import { useRecord } from '@/hooks/useRecord';
import { roomStore } from '@/store/room-store';
import type { Reminder } from '@/types/reminder.types';
import { describeDueDate } from '@/utils/reminders/describe-due-date';
import { formatDueDate } from '@/utils/reminders/due-date';

interface ReminderCardProps {
  readonly reminder: Reminder;
  readonly now: Date;
  readonly onEdit: (reminderId: string) => void;
}

export function ReminderCard({ reminder, now, onEdit }: ReminderCardProps): ReactNode {
  const room = useRecord(roomStore, reminder.roomId);
  const { label, isDue } = describeDueDate(reminder.dueDate, now);
  const date = formatDueDate(reminder.dueDate);
  const caption = room ? `${label} · ${room.name}` : label;
  return (
    <Card>
      <Touchable
        aria-label={`Edit reminder: ${date}, ${caption}`}
        onPress={() => onEdit(reminder.id)}
        style={[styles.header, isDue && styles.due]}
      >
        <View style={styles.text}>
          <AppText variant="title">{date}</AppText>
          <AppText
            variant={isDue ? 'captionStrong' : 'caption'}
            color={isDue ? COLORS.warning : COLORS.textSecondary}
            numberOfLines={2}
          >
            {caption}
          </AppText>
        </View>
        <AppText variant="bodyStrong" color={COLORS.accent}>
          Edit
        </AppText>
      </Touchable>
      <Divider />
      <StoredPaintRow
        colorId={reminder.colorId}
        onPress={() => openColorScreen(reminder.colorId)}
      />
      {!isDue && (
        <>
          <Divider />
          <EventStatusRow reminder={reminder} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  due: { backgroundColor: COLORS.warningTint },
  text: { flex: 1 },
});
