import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { HueWheel } from '@/components/Harmony/HueWheel';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { HARMONY_TEXTS } from '@/constants/harmony';
import type { CatalogColor } from '@/types/catalog.types';
import type { HarmonyScheme } from '@/types/harmony.types';

interface SchemeCardProps {
  readonly baseColor: CatalogColor;
  readonly scheme: HarmonyScheme;
  /** A near-neutral base color has no position on the hue ring. */
  readonly isNearNeutral: boolean;
}

export function SchemeCard({ baseColor, scheme, isNearNeutral }: SchemeCardProps): ReactNode {
  const isTonal = scheme.kind === 'tonal';
  const colors = [baseColor, ...scheme.colors];
  if (isTonal) colors.sort((first, second) => second.lab.L - first.lab.L);
  return (
    <Card>
      <PaletteStrip hexes={colors.map(({ hex }) => hex)} height={isTonal ? 150 : 76} />
      <View style={styles.body}>
        {!isTonal && (
          <HueWheel centerHex={baseColor.hex} colors={isNearNeutral ? scheme.colors : colors} />
        )}
        <AppText color={COLORS.textSecondary} isCentered>
          {HARMONY_TEXTS[scheme.kind].advice}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
