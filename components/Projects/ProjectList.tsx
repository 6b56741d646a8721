import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { FilterableList } from '@/components/Palettes/FilterableList';
import { ProjectCard } from '@/components/Projects/ProjectCard';
import { useMembersByProject } from '@/hooks/projects/useMembersByProject';
import { useRecords } from '@/hooks/useRecords';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { roomStore } from '@/store/room-store';

interface ProjectListProps {
  readonly header: ReactNode;
  readonly onCreate: () => void;
}

export function ProjectList({ header, onCreate }: ProjectListProps): ReactNode {
  const projects = useRecords(projectStore);
  const palettesByProject = useMembersByProject(paletteStore);
  const roomsByProject = useMembersByProject(roomStore);
  return (
    <FilterableList
      noun="project"
      records={projects}
      renderRecord={(project) => (
        <ProjectCard
          project={project}
          palettes={palettesByProject.get(project.id) ?? []}
          roomCount={roomsByProject.get(project.id)?.length ?? 0}
        />
      )}
      header={header}
      emptyState={
        <EmptyState
          icon="folder-outline"
          title="No projects yet"
          message="Keep the palettes and rooms of one home or client together."
        >
          <Button label="New project" icon="add" onPress={onCreate} />
        </EmptyState>
      }
    />
  );
}
