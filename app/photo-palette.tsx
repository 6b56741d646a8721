import type { ReactNode } from 'react';
import { PhotoPaletteScreen } from '@/components/PhotoPalette/PhotoPaletteScreen';
import { PlusGate } from '@/components/Plus/PlusGate';

export default function PhotoPaletteRoute(): ReactNode {
  return (
    <PlusGate feature="photo">
      <PhotoPaletteScreen />
    </PlusGate>
  );
}
