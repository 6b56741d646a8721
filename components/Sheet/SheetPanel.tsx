import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/Text/AppText';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSheetMotion } from '@/hooks/useSheetMotion';
import { registerOpenSheet } from '@/store/sheet-store';

export interface SheetProps extends PropsWithChildren {
  readonly title: string;
  /** Replaces the plain title. */
  readonly header?: ReactNode;
  /** Pinned below the scrolling content. */
  readonly footer?: ReactNode;
  /** Called on a drag down, a tap outside and Android back. The sheet stays until unmounted. */
  readonly onClose: () => void;
}

export function SheetPanel({ title, header, footer, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const paddingBottom = insets.bottom + SPACING.md;
  const isScrollable = contentHeight > viewportHeight + 1;
  const { isEntering, dragGesture, panelStyle, scrimStyle } = useSheetMotion({
    isScrollable,
    onClose,
  });
  useEffect(() => registerOpenSheet(), []);
  useAndroidBack(onClose);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(140)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.column}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={{ flexGrow: 1, height: insets.top + SPACING.xl }}
        />
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <Animated.View style={[styles.panel, panelStyle]}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {header ?? (
                <AppText role="heading" variant="title" numberOfLines={2}>
                  {title}
                </AppText>
              )}
            </View>
            <ScrollView
              scrollEnabled={isScrollable}
              tabIndex={isScrollable && footer ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_, height) => setContentHeight(height)}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: footer ? SPACING.md : paddingBottom },
              ]}
            >
              {children}
            </ScrollView>
            {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap, which would submit or dismiss the sheet. */}
      {isEntering && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  scrim: { backgroundColor: COLORS.scrim },
  column: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
