import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomScreen } from '@/components/Rooms/RoomScreen';

export default function RoomRoute(): ReactNode {
  const { roomId, mode } = useLocalSearchParams<{ roomId: string; mode?: string }>();
  return <RoomScreen roomId={roomId} isNew={mode === 'new'} />;
}
