import { router } from 'expo-router';

export function openResultScreen(scanId: string): void {
  router.navigate({ pathname: '/result/[scanId]', params: { scanId } });
}
