import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleButton } from '@/components/Button/CircleButton';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, MIN_TARGET_PT, SPACING } from '@/constants/design';
import { ContentPaddingContext } from '@/context/content-padding-context';
import { useNavigateBack } from '@/hooks/useNavigateBack';

interface DetailScreenProps extends PropsWithChildren {
  readonly title: string;
  /** One `CircleButton`, opposite Back. */
  readonly action?: ReactNode;
  /** The screen's main buttons, pinned above the bottom safe area inset. */
  readonly footer?: ReactNode;
  /** Keeps the footer above the keyboard. */
  readonly isFooterSticky?: boolean;
}

/** The frame of a pushed screen. Its child is a `ScreenScrollView` or a `ScreenList`. */
export function DetailScreen({
  title,
  action,
  footer,
  isFooterSticky = false,
  children,
}: DetailScreenProps): ReactNode {
  const navigateBack = useNavigateBack();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (footer ? 0 : insets.bottom);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <CircleButton icon="chevron-back" label="Back" onPress={navigateBack} />
        <AppText
          role="heading"
          variant="headline"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          numberOfLines={1}
          style={styles.fill}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      <ContentPaddingContext value={{ paddingTop: SPACING.xs, paddingBottom }}>
        <View style={styles.fill}>{children}</View>
      </ContentPaddingContext>
      {footer && <ScreenFooter isSticky={isFooterSticky}>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  fill: { flex: 1 },
  action: { minWidth: MIN_TARGET_PT },
});
