import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlusGate } from '@/components/Plus/PlusGate';
import { ExportSpecScreen } from '@/components/Spec/ExportSpecScreen';

export default function ExportSpecRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <PlusGate feature="spec">
      <ExportSpecScreen projectId={projectId} />
    </PlusGate>
  );
}
