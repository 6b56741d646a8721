import { router } from 'expo-router';

interface RoomScreenOptions {
  /** Opens the form for the first wall on arrival. */
  readonly isNew?: boolean;
  readonly method?: 'navigate' | 'replace';
}

export function openRoomScreen(
  roomId: string,
  { isNew = false, method = 'navigate' }: RoomScreenOptions = {},
): void {
  router[method]({
    pathname: '/room/[roomId]',
    params: isNew ? { roomId, mode: 'new' } : { roomId },
  });
}
