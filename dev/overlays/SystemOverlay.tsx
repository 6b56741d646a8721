import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { COLORS, SPACING } from '@/constants/design';

const useOverlayStore = create(() => ({ layers: [] as readonly ReactNode[] }));

/** Covers the app as system UI does, until the content calls `close`. */
export function presentOverlay<Result>(
  render: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise((resolve) => {
    const layer = render((result) => {
      useOverlayStore.setState(({ layers }) => ({
        layers: layers.filter((item) => item !== layer),
      }));
      resolve(result);
    });
    useOverlayStore.setState(({ layers }) => ({ layers: [...layers, layer] }));
  });
}

export function SystemOverlay(): ReactNode {
  const topLayer = useOverlayStore((state) => state.layers.at(-1));
  if (!topLayer) return null;
  return <View style={[StyleSheet.absoluteFill, styles.scrim]}>{topLayer}</View>;
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: SPACING.xl, backgroundColor: COLORS.scrim },
});
