import type { ReactNode } from 'react';
import { DailyPaletteScreen } from '@/components/Discover/DailyPaletteScreen';
import { PlusGate } from '@/components/Plus/PlusGate';

export default function DailyPaletteRoute(): ReactNode {
  return (
    <PlusGate feature="daily">
      <DailyPaletteScreen />
    </PlusGate>
  );
}
