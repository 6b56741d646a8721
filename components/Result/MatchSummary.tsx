import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/List/Divider';
import { ScanBadges } from '@/components/Result/ScanBadges';
import { SwatchPair } from '@/components/Result/SwatchPair';
import { AppText } from '@/components/Text/AppText';
import { Stat } from '@/components/Text/Stat';
import { COLORS, SPACING } from '@/constants/design';
import type { ColorMatch } from '@/types/catalog.types';
import type { Scan } from '@/types/scan.types';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';
import { describeDeltaE, formatDeltaE } from '@/utils/color/describe-delta-e';

const MAX_SHORT_NAME_LENGTH = 18;

interface MatchSummaryProps extends PropsWithChildren {
  readonly scan: Scan;
  readonly match: ColorMatch;
}

/** A scan beside its best match, for Result and the share card. `children` form the last row. */
export function MatchSummary({
  scan,
  match: { color, deltaE },
  children,
}: MatchSummaryProps): ReactNode {
  return (
    <>
      <SwatchPair scanHex={scan.hex} matchHex={color.hex} />
      <View style={styles.details}>
        <View>
          <AppText
            role="heading"
            variant="display"
            style={color.name.length > MAX_SHORT_NAME_LENGTH && styles.longName}
          >
            {color.name}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText color={COLORS.textSecondary}>{formatColorSubtitle(color)}</AppText>
            <ScanBadges scan={scan} />
          </View>
        </View>
        <Divider />
        <View style={styles.stats}>
          <View style={styles.wideStat}>
            <Stat value={describeDeltaE(deltaE)} label={`Difference ${formatDeltaE(deltaE)}`} />
          </View>
          <Stat value={`LRV ${color.lrv}`} label="Light it reflects" />
        </View>
        <Divider />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  longName: { fontSize: 24, lineHeight: 30 },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stats: { flexDirection: 'row', gap: SPACING.xs },
  wideStat: { flex: 1.65, flexDirection: 'row' },
});
