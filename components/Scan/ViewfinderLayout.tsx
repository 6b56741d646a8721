import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Reticle } from '@/components/Scan/Reticle';
import { MIN_TARGET_PT, SPACING } from '@/constants/design';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import type { Rect } from '@/types/image.types';

/** With less than this between the reticle and the screen's edge, the controls move closer together. */
const MIN_REGULAR_MARGIN_PT = 320;

interface ViewfinderLayoutProps extends PropsWithChildren {
  readonly reticle: Rect;
  readonly header: ReactNode;
  readonly aboveReticle: ReactNode;
  readonly isSurroundDimmed?: boolean;
}

/** Arranges a step's controls around `reticle`. `children` sit between it and the tab bar. */
export function ViewfinderLayout({
  reticle,
  header,
  aboveReticle,
  isSurroundDimmed = false,
  children,
}: ViewfinderLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const { y, height } = reticle;
  const gap = y < MIN_REGULAR_MARGIN_PT ? 10 : SPACING.xl;

  return (
    <View style={StyleSheet.absoluteFill}>
      <Reticle rect={reticle} isSurroundDimmed={isSurroundDimmed} />
      <View
        style={[
          styles.region,
          { height: y, paddingTop: insets.top + SPACING.sm, paddingBottom: gap },
        ]}
      >
        <View style={styles.header}>{header}</View>
        <View style={styles.bottomAligned}>{aboveReticle}</View>
      </View>
      <View
        style={[
          styles.region,
          styles.bottomAligned,
          { gap, marginTop: height + SPACING.sm, paddingBottom: clearance + gap },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { paddingHorizontal: SPACING.lg },
  header: {
    minHeight: MIN_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
  bottomAligned: { flex: 1, justifyContent: 'flex-end' },
});
