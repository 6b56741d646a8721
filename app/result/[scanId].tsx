import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResultScreen } from '@/components/Result/ResultScreen';

export default function ResultRoute(): ReactNode {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  return <ResultScreen scanId={scanId} />;
}
