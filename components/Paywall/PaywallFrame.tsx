import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleButton } from '@/components/Button/CircleButton';
import { TextButton } from '@/components/Button/TextButton';
import { HeaderGradient } from '@/components/Layout/HeaderGradient';
import { COLORS, MIN_TARGET_PT, RADII, SPACING } from '@/constants/design';
import { useRestorePurchases } from '@/hooks/plus/useRestorePurchases';
import { useNavigateBack } from '@/hooks/useNavigateBack';

const BAR_HEIGHT_PT = MIN_TARGET_PT + 2 * SPACING.sm;
const INITIAL_HEADER_HEIGHT_PT = 170;

interface PaywallFrameProps extends PropsWithChildren {
  /** Drawn on the gradient. It scrolls with the body, which a small phone needs. */
  readonly header: ReactNode;
  readonly footer: ReactNode;
}

export function PaywallFrame({ header, footer, children }: PaywallFrameProps): ReactNode {
  const navigateBack = useNavigateBack();
  const insets = useSafeAreaInsets();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT_PT);
  const gradientHeight = insets.top + BAR_HEIGHT_PT + headerHeight + RADII.sheet;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <HeaderGradient style={[styles.gradient, { height: gradientHeight }]} />
      <View style={styles.bar}>
        <CircleButton icon="close" label="Close" isOnDark onPress={navigateBack} />
        <TextButton
          label={isRestoring ? 'Restoring…' : 'Restore'}
          color={COLORS.onDark}
          onPress={restorePurchases}
        />
      </View>
      <ScrollView
        bounces={false}
        tabIndex={0}
        style={styles.rounded}
        contentContainerStyle={styles.content}
      >
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        <View style={[styles.body, styles.rounded]}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.accent },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: {
    height: BAR_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
  },
  rounded: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: 20,
    backgroundColor: COLORS.page,
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});
