import { router } from 'expo-router';

export function openProjectScreen(projectId: string): void {
  router.navigate({ pathname: '/project/[projectId]', params: { projectId } });
}
