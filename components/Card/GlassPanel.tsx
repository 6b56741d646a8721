import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS } from '@/constants/design';

/** Liquid Glass on iOS 26 and later. Elsewhere a white overlay, on a blur where the platform has one. */
export function GlassPanel({ style, children, ...viewProps }: ViewProps): ReactNode {
  if (isLiquidGlassAvailable()) {
    return (
      <GlassView colorScheme="light" style={style} {...viewProps}>
        {children}
      </GlassView>
    );
  }
  return (
    <View style={[styles.clip, style]} {...viewProps}>
      <BlurView intensity={60} tint="light" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  overlay: { backgroundColor: COLORS.glassOverlay },
});
