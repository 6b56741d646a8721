import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import type { Scan } from '@/types/scan.types';
import { describeReadingQuality } from '@/utils/scan/describe-reading-quality';

const BAR_HEIGHTS_PT = [9, 15, 21];

export function ReadingQualityRow({ scan }: { readonly scan: Scan }): ReactNode {
  const { level, label, explanation } = describeReadingQuality(scan);
  const color = level === BAR_HEIGHTS_PT.length ? COLORS.success : COLORS.warning;
  return (
    <View accessible style={styles.row}>
      <View style={styles.bars}>
        {BAR_HEIGHTS_PT.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, { height, backgroundColor: index < level ? color : COLORS.border }]}
          />
        ))}
      </View>
      <View style={styles.text}>
        <AppText variant="captionStrong">Reading quality: {label}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {explanation}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2 },
  text: { flex: 1 },
});
