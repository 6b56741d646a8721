import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { Divider } from '@/components/List/Divider';
import { WallDiagram } from '@/components/Rooms/WallDiagram';
import { Stat } from '@/components/Text/Stat';
import { SPACING } from '@/constants/design';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Room } from '@/types/room.types';
import { estimatePaint } from '@/utils/rooms/estimate-paint';
import { formatArea } from '@/utils/rooms/format-area';
import { formatPaintQuantity } from '@/utils/rooms/format-paint-quantity';
import { positionOpenings } from '@/utils/rooms/position-openings';
import { formatCount } from '@/utils/text/format-count';

/** The card width that each character of the longer figure needs in the large type. */
const CARD_WIDTH_PER_CHARACTER_PT = 34;

interface EstimateCardProps {
  /** Must have a wall. */
  readonly room: Pick<Room, 'walls' | 'openings' | 'coats' | 'coverageM2PerL'>;
  readonly hex?: string;
}

/** The drawing and the figures, followed by a notice if the openings do not fit the walls. */
export function EstimateCard({ room, hex }: EstimateCardProps): ReactNode {
  const unitSystem = useUnitSystem();
  const { fontScale } = useWindowDimensions();
  const [widthPt, setWidthPt] = useState(Infinity);
  const estimate = estimatePaint(room);
  const quantity = formatPaintQuantity(estimate, unitSystem);
  const area = formatArea(estimate.netAreaM2, unitSystem);
  const isLarge =
    Math.max(quantity.length, area.length) * CARD_WIDTH_PER_CHARACTER_PT * fontScale <= widthPt;
  const omittedCount =
    room.openings.length - positionOpenings(room).flatMap(({ openings }) => openings).length;

  return (
    <>
      <Card>
        <View style={styles.diagram}>
          <WallDiagram geometry={room} hex={hex} />
        </View>
        <Divider />
        <View
          onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
          style={styles.stats}
        >
          <Stat
            value={quantity}
            label={`Paint for ${formatCount(room.coats, 'coat')}`}
            isLarge={isLarge}
          />
          <Stat value={area} label="Net wall area" isLarge={isLarge} />
        </View>
      </Card>
      {estimate.netAreaM2 === 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title="Nothing left to paint"
          message="The openings cover all of the walls. Check their sizes, or add the other walls."
        />
      )}
      {estimate.netAreaM2 > 0 && omittedCount > 0 && (
        <Notice
          message={`The area subtracts ${formatCount(omittedCount, 'opening')} too big to draw on these walls.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { padding: SPACING.lg, paddingTop: 20, paddingBottom: 10 },
  stats: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
});
