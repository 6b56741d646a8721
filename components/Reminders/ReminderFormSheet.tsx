import { addYears } from 'date-fns/addYears';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { DueDateField } from '@/components/Reminders/DueDateField';
import { StoredPaintRow } from '@/components/Rooms/StoredPaintRow';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { useNow } from '@/hooks/reminders/useNow';
import { useServices } from '@/hooks/useServices';
import { createDueDateFormSchema } from '@/utils/reminders/create-due-date-form-schema';
import { convertToDueDate, getDueTime } from '@/utils/reminders/due-date';

interface ReminderFormSheetProps {
  readonly title: string;
  readonly colorId: string;
  /** If it is absent or has passed, the form proposes a year from now. */
  readonly dueDate?: string;
  readonly footer?: ReactNode;
  readonly onSubmit: (dueDate: string) => Promise<void>;
  readonly onClose: () => void;
}

export function ReminderFormSheet({
  colorId,
  dueDate,
  onSubmit,
  ...sheetProps
}: ReminderFormSheetProps): ReactNode {
  const { clock } = useServices();
  const now = useNow();
  const initialDueDate =
    dueDate && getDueTime(dueDate) > now ? dueDate : convertToDueDate(addYears(now, 1));
  return (
    <FormSheet
      {...sheetProps}
      schema={createDueDateFormSchema(() => clock.getNow())}
      defaultValues={{ dueDate: initialDueDate }}
      submitLabel="Save reminder"
      onSubmit={(values) => onSubmit(values.dueDate)}
    >
      {({ control }) => (
        <>
          <Card>
            <StoredPaintRow colorId={colorId} />
          </Card>
          <DueDateField control={control} now={now} />
          <Notice
            icon="calendar-outline"
            message="You’ll get a calendar event and an alert at 9 AM. An opened can usually keeps a year or two."
          />
        </>
      )}
    </FormSheet>
  );
}
