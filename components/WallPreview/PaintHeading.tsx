import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/Button/TextButton';
import { Badge } from '@/components/Chip/Badge';
import { SaveToPaletteSheet } from '@/components/Palettes/SaveToPaletteSheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, MIN_TARGET_PT, SPACING } from '@/constants/design';
import { updateRoom } from '@/hooks/rooms/room-writes';
import { useAction } from '@/hooks/useAction';
import type { CatalogColor } from '@/types/catalog.types';
import type { Room, Sheen } from '@/types/room.types';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';

interface PaintHeadingProps {
  readonly paint: CatalogColor;
  readonly sheen: Sheen;
  readonly room: Room | null;
}

/** Names the previewed paint, and saves it to `room` or, without one, to a palette. */
export function PaintHeading({ paint, sheen, room }: PaintHeadingProps): ReactNode {
  const { runAction } = useAction();
  const [isSaveOpen, setIsSaveOpen] = useState(false);
  const { title, subtitle } = formatColorLabels(paint);
  const isRoomFinish = room?.colorId === paint.id && room.sheen === sheen;

  const saveFinish = ({ id }: Room): Promise<boolean> =>
    runAction(() => updateRoom(id, { colorId: paint.id, sheen }), {
      successMessage: 'Paint and sheen saved to the room',
    });

  return (
    <View style={styles.row}>
      <View accessible style={styles.names}>
        <AppText variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={COLORS.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {subtitle}
        </AppText>
      </View>
      {isRoomFinish && <Badge label="In room" icon="checkmark" tone="success" />}
      {room && !isRoomFinish && <TextButton label="Use in room" onPress={() => saveFinish(room)} />}
      {!room && (
        <TextButton
          label="Save"
          accessibilityLabel="Save to palette"
          onPress={() => setIsSaveOpen(true)}
        />
      )}
      {isSaveOpen && (
        <SaveToPaletteSheet colorIds={[paint.id]} onClose={() => setIsSaveOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_PT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  names: { flex: 1 },
});
