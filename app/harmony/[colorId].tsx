import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HarmonyScreen } from '@/components/Harmony/HarmonyScreen';
import { PlusGate } from '@/components/Plus/PlusGate';

export default function HarmonyRoute(): ReactNode {
  const { colorId } = useLocalSearchParams<{ colorId: string }>();
  return (
    <PlusGate feature="harmony">
      <HarmonyScreen colorId={colorId} />
    </PlusGate>
  );
}
