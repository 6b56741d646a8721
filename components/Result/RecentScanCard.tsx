import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Icon } from '@/components/Icon/Icon';
import { Swatch } from '@/components/Paint/Swatch';
import { ScanBadges } from '@/components/Result/ScanBadges';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MIN_TARGET_PT, SPACING } from '@/constants/design';
import { openResultScreen } from '@/hooks/scan/open-result-screen';
import { useBestMatch } from '@/hooks/scan/useBestMatch';
import { useDeleteScan } from '@/hooks/scan/useDeleteScan';
import type { Scan } from '@/types/scan.types';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';
import { formatScanTime } from '@/utils/scan/format-scan-time';

export function RecentScanCard({ scan }: { readonly scan: Scan }): ReactNode {
  const { color } = useBestMatch(scan);
  const { title, subtitle } = formatColorLabels(color);
  const deleteScan = useDeleteScan();
  return (
    <Card>
      <Touchable onPress={() => openResultScreen(scan.id)} style={styles.row}>
        <Swatch hex={scan.hex} style={styles.swatch} />
        <View style={styles.details}>
          <View style={styles.text}>
            <AppText variant="headline" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color={COLORS.textSecondary}>
              {subtitle}
            </AppText>
            <AppText variant="caption" color={COLORS.textSecondary}>
              {formatScanTime(scan.createdAt)}
            </AppText>
          </View>
          <ScanBadges scan={scan} />
        </View>
      </Touchable>
      <Touchable
        aria-label={`Delete the scan of ${color.name}`}
        onPress={() => deleteScan(scan)}
        style={styles.deleteButton}
      >
        <Icon name="trash-outline" size={19} color={COLORS.textSecondary} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  swatch: { width: 60 },
  details: { flex: 1, gap: SPACING.sm },
  text: { paddingRight: 28 },
  deleteButton: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: MIN_TARGET_PT,
    height: MIN_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
