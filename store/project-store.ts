import { createRecordStore } from '@/store/create-record-store';
import type { Project } from '@/types/project.types';
import { projectSchema } from '@/utils/projects/project-schema';

export const projectStore = createRecordStore<Project>('project', projectSchema);
