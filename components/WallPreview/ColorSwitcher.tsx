import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { IconCircle } from '@/components/Icon/IconCircle';
import { Swatch } from '@/components/Paint/Swatch';
import { COLORS, MIN_TARGET_PT, RADII, SPACING } from '@/constants/design';
import type { PaintSelection } from '@/hooks/wall-preview/usePaintSelection';

export function ColorSwitcher({
  paint,
  options,
  selectPaint,
  searchPaint,
}: PaintSelection): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable aria-label="Search paints" onPress={searchPaint}>
        <IconCircle icon="search" size={MIN_TARGET_PT} />
      </Touchable>
      {/* The key scrolls back to the start, where a searched paint is inserted. */}
      <ScrollView key={options[0].id} horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Color" style={styles.options}>
          {options.map((option) => (
            <Touchable
              key={option.id}
              role="radio"
              aria-checked={option.id === paint.id}
              aria-label={`${option.name}, ${option.brand}`}
              onPress={() => selectPaint(option)}
              style={[styles.ring, option.id === paint.id && styles.selectedRing]}
            >
              <Swatch hex={option.hex} size={40} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.lg },
  options: { flexDirection: 'row', gap: 1, paddingRight: SPACING.md },
  ring: { padding: 2, borderWidth: 2, borderColor: COLORS.card, borderRadius: RADII.swatch + 4 },
  selectedRing: { borderColor: COLORS.text },
});
