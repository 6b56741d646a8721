import { pickColor } from '@/hooks/pick-color';
import { updateRoom } from '@/hooks/rooms/room-writes';
import { useAction } from '@/hooks/useAction';

/** Returns a function that opens the paint picker, and resolves to true once the room has the choice. */
export function useChoosePaint(roomId: string): () => Promise<boolean> {
  const { runAction } = useAction();
  return async () => {
    const paint = await pickColor();
    return paint !== null && runAction(() => updateRoom(roomId, { colorId: paint.id }));
  };
}
