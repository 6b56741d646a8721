import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { COLORS, FLOATING_SHADOW, SPACING } from '@/constants/design';
import { ControlPanel } from '@/dev/controls/ControlPanel';
import { SystemOverlay } from '@/dev/overlays/SystemOverlay';

const MIN_SIDE_BY_SIDE_WIDTH_PT = 820;

/** A wide window shows a phone beside the controls. A narrow one opens them from an edge handle. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH_PT;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  return (
    <View style={[styles.fill, isWide && styles.desktop]}>
      <View testID="app" style={isWide ? styles.phone : styles.fill}>
        {children}
        <SystemOverlay />
      </View>
      {isWide ? (
        <View style={styles.sidebar}>
          <ControlPanel />
        </View>
      ) : (
        <Pressable
          testID="dev-handle"
          role="button"
          aria-label="Dev controls"
          hitSlop={12}
          onPress={() => setIsDrawerOpen(true)}
          style={styles.handle}
        />
      )}
      {isDrawerOpen && (
        <View style={[StyleSheet.absoluteFill, styles.drawer]}>
          <ControlPanel />
          <Button
            label="Hide dev controls"
            variant="plain"
            onPress={() => setIsDrawerOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    backgroundColor: '#DBDCE0',
  },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '97%',
    overflow: 'hidden',
    borderRadius: 32,
    boxShadow: FLOATING_SHADOW,
  },
  sidebar: { width: 400, height: '100%' },
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 10,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: COLORS.scrim,
  },
  drawer: { paddingVertical: SPACING.xxl, backgroundColor: COLORS.page },
});
