import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '@/constants/design';
import { useFooterStore } from '@/store/footer-store';

interface ScreenFooterProps extends PropsWithChildren {
  /** Keeps the footer above the keyboard. */
  readonly isSticky: boolean;
}

/** Pinned above the bottom inset. It publishes its height, so that a toast does not overlap it. */
export function ScreenFooter({ isSticky, children }: ScreenFooterProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const isFocused = useIsFocused();
  const [heightPt, setHeightPt] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    useFooterStore.setState({ heightPt });
    return () => useFooterStore.setState({ heightPt: 0 });
  }, [heightPt, isFocused]);

  return (
    <KeyboardStickyView
      enabled={isSticky}
      offset={{ opened: paddingBottom - SPACING.md }}
      onLayout={({ nativeEvent }) => setHeightPt(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});
