import { router } from 'expo-router';

export function openColorScreen(colorId: string, scanId?: string): void {
  router.navigate({ pathname: '/color/[colorId]', params: { colorId, scanId } });
}
