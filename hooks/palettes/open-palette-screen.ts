import { router } from 'expo-router';

export function openPaletteScreen(paletteId: string): void {
  router.navigate({ pathname: '/palette/[paletteId]', params: { paletteId } });
}
