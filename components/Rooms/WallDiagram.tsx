import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WallDrawing } from '@/components/Rooms/WallDrawing';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { RoomGeometry } from '@/types/room.types';
import { describeSurfaceCounts } from '@/utils/rooms/describe-surface-counts';
import { formatLength } from '@/utils/rooms/format-length';
import { layOutWalls } from '@/utils/rooms/lay-out-walls';
import { positionOpenings } from '@/utils/rooms/position-openings';

const FULL_FRAME = { maxHeightPt: 240, maxWallHeightPt: 140, gapPt: 6, labelHeightPt: 24 };
const COMPACT_FRAME = { maxHeightPt: 76, maxWallHeightPt: 76, gapPt: 3, labelHeightPt: 0 };
/** An upper bound on the mean width of a label's characters. A wall that is too narrow has no label. */
const LABEL_CHARACTER_WIDTH_PT = 7.5;

interface WallDiagramProps {
  /** Must have a wall. */
  readonly geometry: RoomGeometry;
  readonly hex?: string;
  readonly isCompact?: boolean;
}

/** The walls side by side at one scale, wrapped into rows. */
export function WallDiagram({
  geometry,
  hex = COLORS.track,
  isCompact = false,
}: WallDiagramProps): ReactNode {
  const unitSystem = useUnitSystem();
  const [widthPt, setWidthPt] = useState(0);
  const frame = { ...(isCompact ? COMPACT_FRAME : FULL_FRAME), widthPt };
  const { rows, pointsPerMeter } = layOutWalls(positionOpenings(geometry), frame);

  const renderLabel = (widthM: number): ReactNode => {
    const label = formatLength(widthM, unitSystem);
    if (isCompact || label.length * LABEL_CHARACTER_WIDTH_PT > widthM * pointsPerMeter) return null;
    return (
      <AppText
        variant="caption"
        color={COLORS.textSecondary}
        isCentered
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Drawn to scale: ${describeSurfaceCounts(geometry)}`}
      // A screen that is hidden under another reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidthPt(layout.width)}
      style={[styles.diagram, { gap: frame.gapPt }]}
    >
      {widthPt > 0 &&
        rows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap: frame.gapPt }]}>
            {row.map((wall, index) => (
              <View key={index} style={{ paddingBottom: frame.labelHeightPt }}>
                <WallDrawing wall={wall} hex={hex} pointsPerMeter={pointsPerMeter} />
                {renderLabel(wall.widthM)}
              </View>
            ))}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { minHeight: COMPACT_FRAME.maxHeightPt, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  label: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
