import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ReminderFormSheet } from '@/components/Reminders/ReminderFormSheet';
import { deleteReminder } from '@/hooks/reminders/delete-reminder';
import { saveReminder } from '@/hooks/reminders/save-reminder';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Reminder } from '@/types/reminder.types';

interface EditReminderSheetProps {
  readonly reminder: Reminder;
  readonly onClose: () => void;
}

export function EditReminderSheet({ reminder, onClose }: EditReminderSheetProps): ReactNode {
  const services = useServices();
  const { runAction } = useAction();

  const confirmDelete = async (): Promise<void> => {
    const choice = await services.dialogs.askChoice({
      title: 'Delete this reminder?',
      message: 'Its calendar event and its alert go with it.',
      choices: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (!choice) return;
    const isDeleted = await runAction(() => deleteReminder(services, reminder), {
      failureMessage: 'We couldn’t delete this reminder. Try again.',
    });
    if (isDeleted) onClose();
  };

  return (
    <ReminderFormSheet
      title="Edit reminder"
      colorId={reminder.colorId}
      dueDate={reminder.dueDate}
      footer={<Button label="Delete reminder" variant="destructive" onPress={confirmDelete} />}
      onSubmit={(dueDate) => saveReminder(services, { ...reminder, dueDate })}
      onClose={onClose}
    />
  );
}
