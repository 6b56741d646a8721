import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenList } from '@/components/Layout/ScreenList';
import { EditReminderSheet } from '@/components/Reminders/EditReminderSheet';
import { ReminderCard } from '@/components/Reminders/ReminderCard';
import { ReminderSheet } from '@/components/Reminders/ReminderSheet';
import { pickColor } from '@/hooks/pick-color';
import { useNow } from '@/hooks/reminders/useNow';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRecord } from '@/hooks/useRecord';
import { useRecords } from '@/hooks/useRecords';
import { reminderStore } from '@/store/reminder-store';
import { sortByDueDate } from '@/utils/reminders/sort-by-due-date';

export function RemindersScreen(): ReactNode {
  const reminders = sortByDueDate(useRecords(reminderStore));
  const now = useNow();
  const [pickedColorId, setPickedColorId] = useState<string>();
  const [editedId, setEditedId] = useState<string>();
  const editedReminder = useRecord(reminderStore, editedId);
  const { areNotificationsOff, enableNotifications } = useNotificationPermission(
    !!pickedColorId || !!editedId,
  );

  const addReminder = async (): Promise<void> => setPickedColorId((await pickColor())?.id);

  return (
    <DetailScreen
      title="Reminders"
      footer={<Button label="New reminder" icon="add" onPress={addReminder} />}
    >
      <ScreenList
        data={reminders}
        renderItem={({ item }) => <ReminderCard reminder={item} now={now} onEdit={setEditedId} />}
        ListHeaderComponent={
          areNotificationsOff && reminders.length > 0 ? (
            <Notice
              tone="warning"
              icon="notifications-off-outline"
              title="Notifications are off"
              message="You won’t get an alert to reorder."
              action={{ label: 'Turn on', onPress: enableNotifications }}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="alarm-outline"
            title="No reminders yet"
            message="Set a date for each can, and reorder before the paint dries out."
          />
        }
      />
      {!!pickedColorId && (
        <ReminderSheet colorId={pickedColorId} onClose={() => setPickedColorId(undefined)} />
      )}
      {editedReminder && (
        <EditReminderSheet reminder={editedReminder} onClose={() => setEditedId(undefined)} />
      )}
    </DetailScreen>
  );
}
