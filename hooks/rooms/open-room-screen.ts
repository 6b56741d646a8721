import { router } from 'expo-router';

interface RoomScreenOptions {
  /** Opens the form for the first wall on arrival. */
  readonly isNew?: boolean;
  readonly method?: 'push' | 'replace';
}

export function openRoomScreen(
  roomId: string,
  { isNew = false, method = 'push' }: RoomScreenOptions = {},
): void {
  router[method]({
    pathname: '/room/[roomId]',
    params: isNew ? { roomId, mode: 'new' } : { roomId },
  });
}
