import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '@/constants/design';

interface PageDotsProps {
  readonly pageIndex: number;
  readonly pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: SPACING.lg },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: COLORS.borderStrong },
  current: { width: 22, backgroundColor: COLORS.text },
});
