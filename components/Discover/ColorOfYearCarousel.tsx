import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { SavePaletteButton } from '@/components/Discover/SavePaletteButton';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { useColorsOfYear } from '@/hooks/discover/useColorsOfYear';
import { openColorScreen } from '@/hooks/open-color-screen';
import type { ColorOfYear } from '@/types/discover.types';
import { chooseTextColor } from '@/utils/color/choose-text-color';

const CARD_COUNT = 10;
const CARD_WIDTH_PT = 264;

function FeaturedColorCard({ year, color }: ColorOfYear): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityIgnoresInvertColors
        onPress={() => openColorScreen(color.id)}
        style={[styles.swatch, { backgroundColor: color.hex }]}
      >
        <AppText variant="display" color={chooseTextColor(color.hex)}>
          {color.name}
        </AppText>
      </Touchable>
      <View style={styles.footer}>
        <AppText
          color={COLORS.textSecondary}
          style={styles.brand}
        >{`${color.brand} · ${year}`}</AppText>
        <SavePaletteButton
          colors={[color]}
          suggestedName="Colors of the Year"
          bookmarkName={color.name}
        />
      </View>
    </Card>
  );
}

/** The newest picks. */
export function ColorOfYearCarousel(): ReactNode {
  return (
    <FlatList
      horizontal
      data={useColorsOfYear().slice(0, CARD_COUNT)}
      keyExtractor={({ year, color }) => `${year} ${color.id}`}
      renderItem={({ item }) => <FeaturedColorCard {...item} />}
      initialNumToRender={3}
      snapToInterval={CARD_WIDTH_PT + SPACING.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list extends past its cards, so that it does not clip their shadows.
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xl },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  card: { width: CARD_WIDTH_PT },
  swatch: {
    flexGrow: 1,
    minHeight: 126,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footer: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  brand: { flex: 1 },
});
