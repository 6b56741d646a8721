import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { CircleButton } from '@/components/Button/CircleButton';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ScreenList } from '@/components/Layout/ScreenList';
import { TabScreen } from '@/components/Layout/TabScreen';
import { RemindersLink } from '@/components/Reminders/RemindersLink';
import { NewRoomSheet } from '@/components/Rooms/NewRoomSheet';
import { RoomCard } from '@/components/Rooms/RoomCard';
import { MenuSheet } from '@/components/Sheet/MenuSheet';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { reminderStore } from '@/store/reminder-store';
import { roomStore } from '@/store/room-store';

export function RoomsScreen(): ReactNode {
  const { depthScanner } = useServices();
  const rooms = useRecords(roomStore);
  const reminders = useRecords(reminderStore);
  const [openSheet, setOpenSheet] = useState<'method' | 'name' | null>(null);
  const addRoom = (): void => setOpenSheet(depthScanner.isSupported() ? 'method' : 'name');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <TabScreen
      title="Rooms"
      actions={<CircleButton icon="add" label="Create a room" isOnDark onPress={addRoom} />}
    >
      <ScreenList
        data={rooms}
        renderItem={({ item }) => <RoomCard room={item} />}
        ListHeaderComponent={
          <Card>
            <RemindersLink reminders={reminders} />
          </Card>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cube-outline"
            title="Buy the right amount"
            message="Measure a room to see how much paint it needs."
          >
            <Button label="New room" icon="add" onPress={addRoom} />
          </EmptyState>
        }
      />
      {openSheet === 'method' && (
        <MenuSheet
          title="New room"
          items={[
            {
              icon: 'scan-outline',
              title: 'Scan the room',
              subtitle: 'The depth sensor measures it for you',
              hasChevron: true,
              onPress: () => router.navigate('/room-scan'),
            },
            {
              icon: 'create-outline',
              title: 'Enter measurements',
              subtitle: 'Type each wall from a tape measure',
              hasChevron: true,
              onPress: () => setOpenSheet('name'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && <NewRoomSheet navigationMethod="navigate" onClose={closeSheet} />}
    </TabScreen>
  );
}
