import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { ListRow } from '@/components/List/ListRow';
import { OptionRow } from '@/components/List/OptionRow';
import { PaletteThumbnail } from '@/components/Palettes/PaletteThumbnail';
import { SearchableRows } from '@/components/Projects/SearchableRows';
import { Sheet } from '@/components/Sheet/Sheet';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import type { RecordStore } from '@/store/create-record-store';
import { projectStore } from '@/store/project-store';
import type { ProjectMember } from '@/types/project.types';

interface MembersSheetProps<Member extends ProjectMember> {
  readonly noun: 'palette' | 'room';
  readonly projectId: string;
  readonly store: RecordStore<Member>;
  readonly listColorIds: (member: Member) => readonly string[];
  /** Leads to where a palette or room is created. */
  readonly createAction: ButtonProps;
  readonly onClose: () => void;
}

/** A checklist of every palette or room, saved on each tap. */
export function MembersSheet<Member extends ProjectMember>({
  noun,
  projectId,
  store,
  listColorIds,
  createAction,
  onClose,
}: MembersSheetProps<Member>): ReactNode {
  const records = useRecords(store);
  const projects = useRecords(projectStore);
  const { runAction } = useAction();
  const isMember = (record: Member): boolean => record.projectId === projectId;
  // Members come first, as they were on opening, so that a tapped row does not move.
  const [initialIds] = useState(() => new Set(records.filter(isMember).map(({ id }) => id)));
  const orderedRecords = [
    ...records.filter(({ id }) => initialIds.has(id)),
    ...records.filter(({ id }) => !initialIds.has(id)),
  ];

  const toggleMember = (id: string): Promise<boolean> =>
    runAction(() =>
      store.updateRecord(id, (record) => ({
        ...record,
        projectId: isMember(record) ? undefined : projectId,
      })),
    );

  const describeMembership = (record: Member): string => {
    if (isMember(record)) return 'In this project';
    const project = projects.find(({ id }) => id === record.projectId);
    return project ? `Moves here from ${project.name}` : 'Not in a project';
  };

  return (
    <Sheet title={`Choose ${noun}s`} onClose={onClose}>
      <SearchableRows
        noun={noun}
        records={orderedRecords}
        renderRow={(record) => (
          <OptionRow
            key={record.id}
            role="checkbox"
            isChecked={isMember(record)}
            onPress={() => toggleMember(record.id)}
          >
            <ListRow
              leading={<PaletteThumbnail colorIds={listColorIds(record)} />}
              title={record.name}
              subtitle={describeMembership(record)}
            />
          </OptionRow>
        )}
      />
      <ButtonRow>
        <Button variant="secondary" {...createAction} />
        <Button label="Done" onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
