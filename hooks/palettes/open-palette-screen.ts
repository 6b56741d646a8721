import { router } from 'expo-router';

export function openPaletteScreen(paletteId: string): void {
  router.push({ pathname: '/palette/[paletteId]', params: { paletteId } });
}
