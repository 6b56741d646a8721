import { router } from 'expo-router';

export function openProjectScreen(projectId: string): void {
  router.push({ pathname: '/project/[projectId]', params: { projectId } });
}
