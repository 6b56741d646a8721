import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProjectScreen } from '@/components/Projects/ProjectScreen';

export default function ProjectRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectScreen projectId={projectId} />;
}
