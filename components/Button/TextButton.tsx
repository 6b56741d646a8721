import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, MIN_TARGET_PT } from '@/constants/design';

export interface TextButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Names the target where `label` alone is vague, such as "Add". */
  readonly accessibilityLabel?: string;
  readonly color?: string;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = COLORS.accent,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_PT,
    minHeight: MIN_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
