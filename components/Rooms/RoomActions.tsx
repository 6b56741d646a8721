import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { ReminderSheet } from '@/components/Reminders/ReminderSheet';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import { useChoosePaint } from '@/hooks/rooms/useChoosePaint';
import { useServices } from '@/hooks/useServices';
import type { Room } from '@/types/room.types';

export function RoomActions({ room }: { readonly room: Room }): ReactNode {
  const { wallAr } = useServices();
  const { hasPlus, runWithPlus } = usePlusGate();
  const choosePaint = useChoosePaint(room.id);
  const [isReminderOpen, setIsReminderOpen] = useState(false);

  const openReminder = async (): Promise<void> => {
    if (room.colorId || (await choosePaint())) setIsReminderOpen(true);
  };
  const openPreview = (): void =>
    router.navigate({ pathname: '/wall-preview', params: { roomId: room.id } });

  return (
    <>
      <ButtonRow>
        <Button label="Remind me" icon="alarm-outline" variant="secondary" onPress={openReminder} />
        <Button
          label={wallAr.isSupported() ? 'Preview in AR' : 'Wall preview'}
          icon={hasPlus ? 'eye-outline' : 'lock-closed'}
          onPress={() => runWithPlus('wall-preview', openPreview)}
        />
      </ButtonRow>
      {isReminderOpen && !!room.colorId && (
        <ReminderSheet
          colorId={room.colorId}
          roomId={room.id}
          onClose={() => setIsReminderOpen(false)}
        />
      )}
    </>
  );
}
