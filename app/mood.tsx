import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MoodScreen } from '@/components/Mood/MoodScreen';
import { PlusGate } from '@/components/Plus/PlusGate';

export default function MoodRoute(): ReactNode {
  // A link that repeats the parameter gives an array.
  const phrase = String(useLocalSearchParams().phrase ?? '');
  return (
    <PlusGate feature="mood">
      <MoodScreen key={phrase} initialPhrase={phrase} />
    </PlusGate>
  );
}
