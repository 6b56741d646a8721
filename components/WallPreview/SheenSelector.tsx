import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { SheenSample } from '@/components/WallPreview/SheenSample';
import { CARD_SHADOW, COLORS, MIN_TARGET_PT, RADII } from '@/constants/design';
import { SHEEN_OPTIONS } from '@/constants/sheens';
import type { Sheen } from '@/types/room.types';
import { createPaintMaterial } from '@/utils/wall-preview/create-paint-material';

/** The five labels share one row. */
const MAX_FONT_SCALE = 1.3;

interface SheenSelectorProps {
  readonly hex: string;
  readonly sheen: Sheen;
  readonly onChange: (sheen: Sheen) => void;
}

export function SheenSelector({ hex, sheen, onChange }: SheenSelectorProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Sheen" style={styles.track}>
      {SHEEN_OPTIONS.map(({ value, label, description }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === sheen}
          aria-label={label}
          accessibilityHint={description}
          onPress={() => onChange(value)}
          style={[styles.option, value === sheen && styles.selected]}
        >
          <SheenSample material={createPaintMaterial(hex, value)} />
          <AppText
            variant="tab"
            color={value === sheen ? COLORS.text : COLORS.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.control + 3,
    backgroundColor: COLORS.page,
  },
  option: {
    flexGrow: 1,
    minWidth: MIN_TARGET_PT,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: COLORS.card, boxShadow: CARD_SHADOW },
});
