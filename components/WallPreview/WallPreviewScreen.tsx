import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { WallPreview } from '@/components/WallPreview/WallPreview';
import { usePaint } from '@/hooks/rooms/usePaint';
import { useRecord } from '@/hooks/useRecord';
import { roomStore } from '@/store/room-store';

interface WallPreviewScreenProps {
  readonly colorId?: string;
  readonly roomId?: string;
}

export function WallPreviewScreen({ colorId, roomId }: WallPreviewScreenProps): ReactNode {
  const room = useRecord(roomStore, roomId);
  const linkedPaint = usePaint(colorId);
  const roomPaint = usePaint(room?.colorId);
  if (roomId && !room) return <MissingScreen subject="room" />;
  if (colorId && !linkedPaint) return <MissingScreen subject="paint" />;

  const initialPaints = [linkedPaint, roomPaint].filter((paint) => paint !== null);
  // A deep link can change the parameters of the open screen, which must reset its selection.
  return <WallPreview key={`${colorId}/${roomId}`} initialPaints={initialPaints} room={room} />;
}
