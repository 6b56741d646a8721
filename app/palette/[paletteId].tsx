import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PaletteScreen } from '@/components/Palettes/PaletteScreen';

export default function PaletteRoute(): ReactNode {
  const { paletteId } = useLocalSearchParams<{ paletteId: string }>();
  return <PaletteScreen paletteId={paletteId} />;
}
