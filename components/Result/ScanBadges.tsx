import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Chip/Badge';
import type { Scan, ScanMethod } from '@/types/scan.types';

const METHOD_BADGES: Record<ScanMethod, BadgeProps> = {
  standard: { label: 'Standard', icon: 'sunny' },
  flash: { label: 'Flash-verified', icon: 'flash' },
  ambient: { label: 'Ambient estimate', icon: 'bulb', tone: 'warning' },
};

/** The labels that accompany a scan wherever it appears. */
export function ScanBadges({ scan }: { readonly scan: Scan }): ReactNode {
  return (
    <View style={styles.badges}>
      {!scan.isCalibrated && <Badge label="Rough match" icon="alert-circle" tone="warning" />}
      <Badge {...METHOD_BADGES[scan.method]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
