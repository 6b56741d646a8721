import type { ReactNode } from 'react';
import { FormTextField } from '@/components/Form/FormTextField';
import { ClientField } from '@/components/Projects/ClientField';
import { FormSheet } from '@/components/Sheet/FormSheet';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import { saveProject } from '@/hooks/projects/save-project';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { projectStore } from '@/store/project-store';
import type { Project } from '@/types/project.types';
import { isAdditionalClient } from '@/utils/projects/is-additional-client';
import { listClientNames } from '@/utils/projects/list-client-names';
import { projectFormSchema, type ProjectFields } from '@/utils/projects/project-schema';

interface ProjectFormSheetProps {
  /** The project to edit. Without it the form creates one. */
  readonly project?: Project;
  readonly onSaved?: (projectId: string) => void;
  readonly onClose: () => void;
}

export function ProjectFormSheet({ project, onSaved, onClose }: ProjectFormSheetProps): ReactNode {
  const { clock } = useServices();
  const { hasPlus, runWithPlus } = usePlusGate();
  const projects = useRecords(projectStore);

  const isClientLocked = (clientName?: string): boolean =>
    !hasPlus && isAdditionalClient(projects, { id: project?.id, clientName });

  const saveFields = async (fields: ProjectFields): Promise<void> => {
    const projectId = await saveProject(clock, fields, project?.id);
    onSaved?.(projectId);
  };

  return (
    <FormSheet
      title={project ? 'Edit project' : 'New project'}
      schema={projectFormSchema}
      defaultValues={{ name: project?.name ?? '', clientName: project?.clientName ?? '' }}
      submitLabel={project ? 'Save' : 'Create project'}
      guardSubmit={({ clientName }, save) =>
        isClientLocked(clientName) ? runWithPlus('clients', save) : save()
      }
      onSubmit={saveFields}
      onClose={onClose}
    >
      {(form, submit) => (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label="Project name"
            placeholder="Maple Street, lake house…"
            autoFocus={!project}
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('clientName')}
          />
          <ClientField
            form={form}
            clientNames={listClientNames(projects)}
            isClientLocked={isClientLocked}
            onSubmit={submit}
          />
        </>
      )}
    </FormSheet>
  );
}
