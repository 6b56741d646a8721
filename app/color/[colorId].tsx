import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ColorScreen } from '@/components/Color/ColorScreen';

export default function ColorRoute(): ReactNode {
  const { colorId, scanId } = useLocalSearchParams<{ colorId: string; scanId?: string }>();
  return <ColorScreen colorId={colorId} scanId={scanId} />;
}
