import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { ListRow } from '@/components/List/ListRow';
import { WallDiagram } from '@/components/Rooms/WallDiagram';
import { COLORS, SPACING } from '@/constants/design';
import { openRoomScreen } from '@/hooks/rooms/open-room-screen';
import { usePaint } from '@/hooks/rooms/usePaint';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Room } from '@/types/room.types';
import { describeRoom } from '@/utils/rooms/describe-room';

export function RoomCard({ room }: { readonly room: Room }): ReactNode {
  const paint = usePaint(room.colorId);
  const description = describeRoom(room, paint, useUnitSystem());
  return (
    <Touchable aria-label={`${room.name}, ${description}`} onPress={() => openRoomScreen(room.id)}>
      <Card>
        {room.walls.length > 0 && (
          <View style={styles.diagram}>
            <WallDiagram geometry={room} hex={paint?.hex} isCompact />
          </View>
        )}
        <ListRow title={room.name} subtitle={description} hasChevron />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  diagram: {
    paddingTop: SPACING.lg,
    paddingHorizontal: 14,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.border,
  },
});
