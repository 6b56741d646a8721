import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Swatch } from '@/components/Paint/Swatch';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MIN_TARGET_PT, RADII } from '@/constants/design';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Makes the chip one option of a choice. Without it the chip is a plain button. */
  readonly isSelected?: boolean;
  readonly dotHex?: string;
}

export function Chip({ label, onPress, isSelected, dotHex }: ChipProps): ReactNode {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {!!dotHex && <Swatch hex={dotHex} size={13} />}
        <AppText variant="captionStrong" color={isSelected ? COLORS.onDark : COLORS.text}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_PT, minWidth: MIN_TARGET_PT, justifyContent: 'center' },
  chip: {
    minHeight: 35,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  selected: { backgroundColor: COLORS.text, borderColor: COLORS.text },
});
