import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { ReminderFormSheet } from '@/components/Reminders/ReminderFormSheet';
import { saveReminder } from '@/hooks/reminders/save-reminder';
import { useServices } from '@/hooks/useServices';

interface ReminderSheetProps {
  readonly colorId: string;
  readonly roomId?: string;
  readonly onClose: () => void;
}

/** Creates a reminder for one can of paint. */
export function ReminderSheet({ colorId, roomId, onClose }: ReminderSheetProps): ReactNode {
  const services = useServices();
  const createReminder = (dueDate: string): Promise<void> => {
    const createdAt = services.clock.getNow().toISOString();
    return saveReminder(services, { id: createUuid(), createdAt, colorId, roomId, dueDate });
  };
  return (
    <ReminderFormSheet
      title="Touch-up reminder"
      colorId={colorId}
      onSubmit={createReminder}
      onClose={onClose}
    />
  );
}
