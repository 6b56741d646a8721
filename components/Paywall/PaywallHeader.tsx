import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, SPACING } from '@/constants/design';
import { usePlusFeatures } from '@/hooks/plus/usePlusFeatures';

const FEATURE_COLUMNS = [
  ['scans', 'photo', 'spec'],
  ['wall-preview', 'light-preview', 'mood'],
] as const;

export function PaywallHeader({ subtitle }: { readonly subtitle: string }): ReactNode {
  const plusFeatures = usePlusFeatures();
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
                <Icon name={plusFeatures[feature].icon} size={17} color={COLORS.onDark} />
                <AppText
                  variant="bodyStrong"
                  color={COLORS.onDark}
                  maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
                  style={styles.label}
                >
                  {plusFeatures[feature].name}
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
