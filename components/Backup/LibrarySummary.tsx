import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { Divider } from '@/components/List/Divider';
import { AppText } from '@/components/Text/AppText';
import { Stat } from '@/components/Text/Stat';
import { COLORS, SPACING } from '@/constants/design';
import type { LibraryCounts } from '@/hooks/backup/useLibraryCounts';

const LABEL_ROWS = [
  [
    ['palettes', 'Palette'],
    ['projects', 'Project'],
    ['rooms', 'Room'],
  ],
  [
    ['reminders', 'Reminder'],
    ['scans', 'Scan'],
    ['likes', 'Liked color'],
  ],
] as const;

export function LibrarySummary({ counts }: { readonly counts: LibraryCounts }): ReactNode {
  return (
    <Card isPadded>
      {LABEL_ROWS.map((labels, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {labels.map(([name, label]) => (
            <Stat
              key={name}
              value={counts[name].toLocaleString('en-US')}
              label={counts[name] === 1 ? label : `${label}s`}
            />
          ))}
        </View>
      ))}
      <Divider />
      <AppText variant="caption" color={COLORS.textSecondary}>
        Client logos, units and your studio name are included. To move Plus to a new phone, use
        Restore purchases in Settings.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
