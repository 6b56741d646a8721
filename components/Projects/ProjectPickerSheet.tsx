import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ListRow } from '@/components/List/ListRow';
import { OptionRow } from '@/components/List/OptionRow';
import { ProjectFormSheet } from '@/components/Projects/ProjectFormSheet';
import { SearchableRows } from '@/components/Projects/SearchableRows';
import { Sheet } from '@/components/Sheet/Sheet';
import { useRecord } from '@/hooks/useRecord';
import { useRecords } from '@/hooks/useRecords';
import { projectStore } from '@/store/project-store';

interface ProjectPickerSheetProps {
  readonly projectId: string | undefined;
  /** Receives undefined for no project. `onClose` is called after it. */
  readonly onSelect: (projectId: string | undefined) => void;
  readonly onClose: () => void;
}

export function ProjectPickerSheet({
  projectId,
  onSelect,
  onClose,
}: ProjectPickerSheetProps): ReactNode {
  const projects = useRecords(projectStore);
  const currentProject = useRecord(projectStore, projectId);
  const [isCreating, setIsCreating] = useState(false);

  const selectProject = (selectedId: string | undefined): void => {
    onSelect(selectedId);
    onClose();
  };

  if (isCreating) return <ProjectFormSheet onSaved={onSelect} onClose={onClose} />;
  return (
    <Sheet title="Choose a project" onClose={onClose}>
      <SearchableRows
        noun="project"
        records={projects}
        renderRow={({ id, name, clientName }) => (
          <OptionRow
            key={id}
            role="radio"
            isChecked={id === projectId}
            onPress={() => selectProject(id)}
          >
            <ListRow icon="folder-outline" title={name} subtitle={clientName} />
          </OptionRow>
        )}
      />
      <Button
        label="New project"
        icon="add"
        variant="secondary"
        onPress={() => setIsCreating(true)}
      />
      {currentProject && (
        <Button
          label="Remove from project"
          variant="plain"
          onPress={() => selectProject(undefined)}
        />
      )}
    </Sheet>
  );
}
