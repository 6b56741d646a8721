import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/List/Divider';
import { AppText } from '@/components/Text/AppText';
import { Stat, type StatProps } from '@/components/Text/Stat';
import { COLORS, SPACING } from '@/constants/design';
import type { CatalogColor } from '@/types/catalog.types';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';

const MAX_SHORT_NAME_LENGTH = 18;

interface PaintDetailsProps extends PropsWithChildren {
  readonly color: CatalogColor;
  /** The figure beside the LRV. */
  readonly stat: StatProps;
  readonly badges?: ReactNode;
}

/** The name, code and figures under a large swatch. `children` form the last row. */
export function PaintDetails({ color, stat, badges, children }: PaintDetailsProps): ReactNode {
  const { title, subtitle } = formatColorLabels(color);
  return (
    <View style={styles.details}>
      <View>
        <AppText
          role="heading"
          variant="display"
          style={title.length > MAX_SHORT_NAME_LENGTH && styles.longName}
        >
          {title}
        </AppText>
        <View style={styles.subtitleRow}>
          <AppText color={COLORS.textSecondary} style={styles.subtitle}>
            {subtitle}
          </AppText>
          {badges}
        </View>
      </View>
      <Divider />
      <View style={styles.stats}>
        <Stat {...stat} style={styles.firstStat} />
        <Stat value={`LRV ${color.lrv}`} label="Light it reflects (est.)" style={styles.lrvStat} />
      </View>
      {children && <Divider />}
      {children}
    </View>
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
  subtitle: { flexShrink: 1 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  firstStat: { minWidth: '42%', flexGrow: 1, flexShrink: 1 },
  // Its label wraps before the first figure does.
  lrvStat: { flexGrow: 4, flexBasis: 80 },
});
