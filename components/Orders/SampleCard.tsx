import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { Divider } from '@/components/List/Divider';
import { SampleSwatch } from '@/components/Orders/SampleSwatch';
import { ScanBadges } from '@/components/Result/ScanBadges';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import type { CatalogColor } from '@/types/catalog.types';
import type { Scan } from '@/types/scan.types';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';

function getScanWarning({ isCalibrated, method }: Scan): string | null {
  if (!isCalibrated)
    return 'Scanned without white paper, so it can be several shades off your wall.';
  return method === 'ambient' ? 'Scanned in poor light, so it may differ from your wall.' : null;
}

interface SampleCardProps {
  readonly color: CatalogColor;
  /** The scan that led to this paint. */
  readonly scan: Scan | null;
}

export function SampleCard({ color, scan }: SampleCardProps): ReactNode {
  const { title, subtitle } = formatColorLabels(color);
  const warning = scan && getScanWarning(scan);
  return (
    <Card isPadded>
      <View style={styles.row}>
        <SampleSwatch hex={color.hex} size={96} />
        <View style={styles.text}>
          <AppText variant="captionStrong" color={COLORS.accent}>
            Peel-and-stick sample
          </AppText>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {subtitle.replace(' · ', '\n')}
          </AppText>
        </View>
      </View>
      {scan && (
        <>
          <Divider />
          <View style={styles.scan}>
            <ScanBadges scan={scan} />
            {warning && (
              <AppText variant="caption" color={COLORS.textSecondary}>
                {warning}
              </AppText>
            )}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
  scan: { gap: SPACING.sm },
});
