import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/Chip/Badge';
import { ListRow } from '@/components/List/ListRow';
import { useNow } from '@/hooks/reminders/useNow';
import type { Reminder } from '@/types/reminder.types';
import { convertToDueDate, formatDueDate } from '@/utils/reminders/due-date';
import { sortByDueDate } from '@/utils/reminders/sort-by-due-date';

/** A row that summarizes `reminders` and opens the list. */
export function RemindersLink({
  reminders,
}: {
  readonly reminders: readonly Reminder[];
}): ReactNode {
  const today = convertToDueDate(useNow());
  const dueCount = reminders.filter(({ dueDate }) => dueDate <= today).length;
  const nextReminder = sortByDueDate(reminders).at(0);
  const upcomingText = nextReminder
    ? `Next on ${formatDueDate(nextReminder.dueDate)}`
    : 'Reorder before it dries out';
  return (
    <ListRow
      icon="alarm-outline"
      title="Reminders"
      subtitle={dueCount > 0 ? 'Time to reorder' : upcomingText}
      trailing={dueCount > 0 && <Badge label={`${dueCount} due`} tone="warning" />}
      hasChevron
      onPress={() => router.navigate('/reminders')}
    />
  );
}
