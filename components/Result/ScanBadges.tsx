import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Chip/Badge';
import { listScanBadges } from '@/components/Result/list-scan-badges';
import type { Scan } from '@/types/scan.types';

/** The labels that accompany a scan wherever it appears. */
export function ScanBadges({ scan }: { readonly scan: Scan }): ReactNode {
  return (
    <View style={styles.badges}>
      {listScanBadges(scan).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
