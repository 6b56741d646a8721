import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SearchScreen } from '@/components/Search/SearchScreen';

export default function SearchRoute(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return <SearchScreen isPicker={mode === 'pick'} />;
}
