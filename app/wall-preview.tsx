import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlusGate } from '@/components/Plus/PlusGate';
import { WallPreviewScreen } from '@/components/WallPreview/WallPreviewScreen';

export default function WallPreviewRoute(): ReactNode {
  const { colorId, roomId } = useLocalSearchParams<{ colorId?: string; roomId?: string }>();
  return (
    <PlusGate feature="wall-preview">
      <WallPreviewScreen colorId={colorId} roomId={roomId} />
    </PlusGate>
  );
}
