import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/Button/TextButton';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { CoverageSheet } from '@/components/Rooms/CoverageSheet';
import { SheenSheet } from '@/components/Rooms/SheenSheet';
import { StoredPaintRow } from '@/components/Rooms/StoredPaintRow';
import { SPACING } from '@/constants/design';
import { COAT_COUNTS } from '@/constants/rooms';
import { openColorScreen } from '@/hooks/open-color-screen';
import { updateRoom } from '@/hooks/rooms/room-writes';
import { useChoosePaint } from '@/hooks/rooms/useChoosePaint';
import { useAction } from '@/hooks/useAction';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Room } from '@/types/room.types';
import { COVERAGE_UNITS, formatCoverage } from '@/utils/rooms/coverage';
import { formatSheen } from '@/utils/rooms/format-sheen';

const COAT_OPTIONS = COAT_COUNTS.map((value) => ({ value, label: String(value) }));

export function RoomPaintCard({ room }: { readonly room: Room }): ReactNode {
  const { colorId } = room;
  const unitSystem = useUnitSystem();
  const choosePaint = useChoosePaint(room.id);
  const { runAction } = useAction();
  const [openSheet, setOpenSheet] = useState<'sheen' | 'coverage' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        {colorId ? (
          <View style={styles.paint}>
            <View style={styles.paintRow}>
              <StoredPaintRow
                colorId={colorId}
                hasChevron={false}
                onPress={() => openColorScreen(colorId)}
              />
            </View>
            <TextButton label="Change" accessibilityLabel="Change paint" onPress={choosePaint} />
          </View>
        ) : (
          <ListRow
            icon="color-fill-outline"
            title="Choose a paint"
            subtitle="From a scan, or by name or code"
            onPress={choosePaint}
          />
        )}
        <ListRow
          title="Coats"
          trailing={
            <SegmentedControl
              label="Coats"
              options={COAT_OPTIONS}
              value={room.coats}
              onChange={(coats) => runAction(() => updateRoom(room.id, { coats }))}
            />
          }
        />
        <ListRow
          title="Sheen"
          value={formatSheen(room.sheen)}
          onPress={() => setOpenSheet('sheen')}
        />
        <ListRow
          title="Coverage"
          value={`${formatCoverage(room.coverageM2PerL, unitSystem)} ${COVERAGE_UNITS[unitSystem].symbol}`}
          onPress={() => setOpenSheet('coverage')}
        />
      </RowGroup>
      {openSheet === 'sheen' && <SheenSheet room={room} onClose={closeSheet} />}
      {openSheet === 'coverage' && <CoverageSheet room={room} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  paint: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  paintRow: { flex: 1 },
});
