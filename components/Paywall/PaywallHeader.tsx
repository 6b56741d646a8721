import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { PLUS_FEATURES } from '@/constants/plus-features';

const FEATURE_COLUMNS = [
  ['scans', 'photo', 'spec'],
  ['wall-preview', 'light-preview', 'mood'],
] as const;

export function PaywallHeader({ subtitle }: { readonly subtitle: string }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" color={COLORS.onDark}>
        Swatchlight Plus
      </AppText>
      <AppText color={COLORS.onDark}>{subtitle}</AppText>
      <View style={styles.columns}>
        {FEATURE_COLUMNS.map((features) => (
          <View key={features[0]} style={styles.column}>
            {features.map((feature) => (
              <View key={feature} style={styles.feature}>
                <Icon name={PLUS_FEATURES[feature].icon} size={17} color={COLORS.onDark} />
                <AppText variant="bodyStrong" color={COLORS.onDark} style={styles.label}>
                  {PLUS_FEATURES[feature].name}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: 20, paddingBottom: 18 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  column: { flexGrow: 1, gap: SPACING.sm },
  label: { fontSize: 14 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
