import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LightPreviewScreen } from '@/components/LightPreview/LightPreviewScreen';
import { PlusGate } from '@/components/Plus/PlusGate';

export default function LightPreviewRoute(): ReactNode {
  const { colorId, scanId } = useLocalSearchParams<{ colorId: string; scanId?: string }>();
  return (
    <PlusGate feature="light-preview">
      <LightPreviewScreen colorId={colorId} scanId={scanId} />
    </PlusGate>
  );
}
