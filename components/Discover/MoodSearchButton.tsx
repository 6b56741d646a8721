import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { PlusBadge } from '@/components/Plus/PlusBadge';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, RADII, SPACING } from '@/constants/design';

/** Looks like the search field of the screen that it opens. */
export function MoodSearchButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon name="search" size={18} color={COLORS.textSecondary} />
      <AppText
        color={COLORS.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        style={styles.label}
      >
        Describe a mood
      </AppText>
      <PlusBadge />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: 9,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
  },
  label: { flex: 1, fontSize: 16 },
});
