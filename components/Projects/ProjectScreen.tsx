import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { CircleButton } from '@/components/Button/CircleButton';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { PaletteNameSheet } from '@/components/Palettes/PaletteNameSheet';
import { MembersSheet } from '@/components/Projects/MembersSheet';
import { ProjectBody } from '@/components/Projects/ProjectBody';
import { ProjectFormSheet } from '@/components/Projects/ProjectFormSheet';
import { NewRoomSheet } from '@/components/Rooms/NewRoomSheet';
import { MenuSheet } from '@/components/Sheet/MenuSheet';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import { useDeleteProject } from '@/hooks/projects/useDeleteProject';
import { useMembersByProject } from '@/hooks/projects/useMembersByProject';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { roomStore } from '@/store/room-store';
import type { Project } from '@/types/project.types';

type SheetName = 'menu' | 'details' | 'palettes' | 'new-palette' | 'rooms' | 'new-room';

export function ProjectScreen({ projectId }: { readonly projectId: string }): ReactNode {
  const [project, retainProject] = useRetainedRecord(projectStore, projectId);
  if (!project) return <MissingScreen subject="project" />;
  return <ProjectDetail project={project} onBeforeDelete={retainProject} />;
}

interface ProjectDetailProps {
  readonly project: Project;
  readonly onBeforeDelete: () => void;
}

function ProjectDetail({ project, onBeforeDelete }: ProjectDetailProps): ReactNode {
  const projectId = project.id;
  const palettes = useMembersByProject(paletteStore).get(projectId) ?? [];
  const rooms = useMembersByProject(roomStore).get(projectId) ?? [];
  const { hasPlus, runWithPlus } = usePlusGate();
  const deleteProject = useDeleteProject(project, onBeforeDelete);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // With nothing to choose from, the checklist is skipped.
  const editSection = (section: SheetName): void => {
    if (section === 'palettes' && paletteStore.listRecords().length === 0)
      setOpenSheet('new-palette');
    else if (section === 'rooms' && roomStore.listRecords().length === 0) setOpenSheet('new-room');
    else setOpenSheet(section);
  };

  const openExport = (): void =>
    router.navigate({ pathname: '/export-spec/[projectId]', params: { projectId } });

  return (
    <DetailScreen
      title="Project"
      action={
        <CircleButton
          icon="ellipsis-horizontal"
          label="Project options"
          onPress={() => setOpenSheet('menu')}
        />
      }
      footer={
        <Button
          label="Export spec"
          icon={hasPlus ? 'document-text-outline' : 'lock-closed'}
          onPress={() => runWithPlus('spec', openExport)}
        />
      }
    >
      <ProjectBody project={project} palettes={palettes} rooms={rooms} onEdit={editSection} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={project.name}
          items={[
            {
              icon: 'create-outline',
              title: 'Edit name and client',
              onPress: () => setOpenSheet('details'),
            },
            {
              icon: 'trash-outline',
              title: 'Delete project',
              isDestructive: true,
              onPress: () => deleteProject(palettes.length, rooms.length),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'details' && <ProjectFormSheet project={project} onClose={closeSheet} />}
      {openSheet === 'palettes' && (
        <MembersSheet
          noun="palette"
          projectId={projectId}
          store={paletteStore}
          listColorIds={({ colorIds }) => colorIds}
          createAction={{ label: 'New palette', onPress: () => setOpenSheet('new-palette') }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'new-palette' && (
        <PaletteNameSheet projectId={projectId} onClose={closeSheet} />
      )}
      {openSheet === 'rooms' && (
        <MembersSheet
          noun="room"
          projectId={projectId}
          store={roomStore}
          listColorIds={({ colorId }) => (colorId ? [colorId] : [])}
          createAction={{ label: 'New room', onPress: () => setOpenSheet('new-room') }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'new-room' && (
        <NewRoomSheet navigationMethod="navigate" projectId={projectId} onClose={closeSheet} />
      )}
    </DetailScreen>
  );
}
