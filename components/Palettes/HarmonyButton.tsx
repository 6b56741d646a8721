import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { MIN_TARGET_PT, RADII } from '@/constants/design';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import type { CatalogColor } from '@/types/catalog.types';

interface HarmonyButtonProps {
  readonly color: CatalogColor;
  readonly textColor: string;
}

/** An outlined pill, so that it covers none of the swatch under it. */
export function HarmonyButton({ color, textColor }: HarmonyButtonProps): ReactNode {
  const { hasPlus, runWithPlus } = usePlusGate();
  const openHarmony = (): void =>
    router.navigate({ pathname: '/harmony/[colorId]', params: { colorId: color.id } });
  return (
    <Touchable
      aria-label={`Harmony for ${color.name}`}
      accessibilityHint={hasPlus ? undefined : 'Needs Plus'}
      onPress={() => runWithPlus('harmony', openHarmony)}
      style={styles.target}
    >
      <View style={styles.pill}>
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: textColor }]} />
        <Icon name={hasPlus ? 'color-filter-outline' : 'lock-closed'} size={14} color={textColor} />
        <AppText variant="captionStrong" color={textColor}>
          Harmony
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_PT, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  outline: { borderRadius: RADII.pill, borderWidth: 1, opacity: 0.28 },
});
