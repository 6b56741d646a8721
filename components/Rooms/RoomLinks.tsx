import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { ProjectPickerSheet } from '@/components/Projects/ProjectPickerSheet';
import { RemindersLink } from '@/components/Reminders/RemindersLink';
import { updateRoom } from '@/hooks/rooms/room-writes';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecord';
import { useRecords } from '@/hooks/useRecords';
import { projectStore } from '@/store/project-store';
import { reminderStore } from '@/store/reminder-store';
import type { Room } from '@/types/room.types';

/** The room's project and reminders. */
export function RoomLinks({ room }: { readonly room: Room }): ReactNode {
  const project = useRecord(projectStore, room.projectId);
  const reminders = useRecords(reminderStore).filter(({ roomId }) => roomId === room.id);
  const { runAction } = useAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="folder-outline"
          title={project ? 'Project' : 'Add to a project'}
          subtitle={project?.name ?? 'Keep it with its palettes'}
          onPress={() => setIsPickerOpen(true)}
        />
        {reminders.length > 0 && <RemindersLink reminders={reminders} />}
      </RowGroup>
      {isPickerOpen && (
        <ProjectPickerSheet
          projectId={room.projectId}
          onSelect={(projectId) => runAction(() => updateRoom(room.id, { projectId }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
