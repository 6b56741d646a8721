import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '@/components/Paint/Swatch';
import { COLORS } from '@/constants/design';
import type { WallElevation } from '@/utils/rooms/position-openings';

interface WallDrawingProps {
  readonly wall: WallElevation;
  readonly hex: string;
  readonly pointsPerMeter: number;
}

export function WallDrawing({ wall, hex, pointsPerMeter }: WallDrawingProps): ReactNode {
  return (
    <View style={{ width: wall.widthM * pointsPerMeter, height: wall.heightM * pointsPerMeter }}>
      <Swatch hex={hex} style={styles.wall} />
      {wall.openings.map(({ leftM, bottomM, widthM, heightM }, index) => (
        <View
          key={index}
          style={[
            styles.opening,
            {
              left: leftM * pointsPerMeter,
              bottom: bottomM * pointsPerMeter,
              width: widthM * pointsPerMeter,
              height: heightM * pointsPerMeter,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, borderRadius: 3 },
  opening: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.placeholder,
    backgroundColor: COLORS.card,
  },
});
