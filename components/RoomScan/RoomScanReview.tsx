import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { RoomEditor } from '@/components/Rooms/RoomEditor';
import { RoomNameSheet } from '@/components/Rooms/RoomNameSheet';
import { DEFAULT_FINISH } from '@/constants/rooms';
import { openRoomScreen } from '@/hooks/rooms/open-room-screen';
import { saveNewRoom } from '@/hooks/rooms/room-writes';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useServices } from '@/hooks/useServices';
import type { RoomGeometry } from '@/types/room.types';
import { editGeometry } from '@/utils/rooms/edit-geometry';

export function RoomScanReview({
  scannedGeometry,
}: {
  readonly scannedGeometry: RoomGeometry;
}): ReactNode {
  const { clock } = useServices();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [geometry, setGeometry] = useState(scannedGeometry);
  const [isNaming, setIsNaming] = useState(false);
  const [savedRoomId, setSavedRoomId] = useState<string | null>(null);

  usePreventRemove(savedRoomId === null, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  // An effect navigates only after the render that disables `usePreventRemove`.
  useEffect(() => {
    if (savedRoomId) openRoomScreen(savedRoomId, { method: 'replace' });
  }, [savedRoomId]);

  return (
    <DetailScreen
      title="Check the scan"
      footer={<Button label="Save room" onPress={() => setIsNaming(true)} />}
    >
      <ScreenScrollView>
        <RoomEditor
          room={{ ...DEFAULT_FINISH, ...geometry }}
          onEdit={async (edit) => setGeometry((current) => editGeometry(current, edit))}
        >
          <Notice
            tone="accent"
            icon="create-outline"
            title="Tap a row below to correct it"
            message="Mirrors and glass can fool the sensor. If you remove a wall, remove its doors and windows too."
          />
        </RoomEditor>
        <Notice message="The drawing shows the size of each door and window, not where it is." />
      </ScreenScrollView>
      {isNaming && (
        <RoomNameSheet
          title="Name this room"
          submitLabel="Save"
          onSubmit={async (name) => setSavedRoomId(await saveNewRoom(clock, { name, ...geometry }))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </DetailScreen>
  );
}
