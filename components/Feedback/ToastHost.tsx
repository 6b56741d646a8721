import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { TextButton } from '@/components/Button/TextButton';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, FLOATING_SHADOW, RADII, SPACING } from '@/constants/design';
import { hideSuccessToast, type ToastAction } from '@/hooks/show-toast';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useFooterStore } from '@/store/footer-store';

/** Keeps the toast below the header's buttons. */
const HEADER_CLEARANCE_PT = 72;

function renderToast({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  if (!isVisible) return null;
  const { action } = props;
  const isError = type === 'error';
  return (
    <View style={[styles.toast, isError && styles.error, !action && styles.passive]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? COLORS.onDark : COLORS.successOnDark}
      />
      <AppText variant="bodyStrong" color={COLORS.onDark} style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color={COLORS.successOnDark}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

function handleTouchStart(): boolean {
  hideSuccessToast();
  return false;
}

/** Draws toasts above `children`. A touch on `children` hides a success toast and still propagates. */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const footerHeightPt = useFooterStore((footer) => footer.heightPt);
  return (
    <>
      <View onStartShouldSetResponderCapture={handleTouchStart} style={styles.content}>
        {children}
      </View>
      <Toast
        config={{ success: renderToast, error: renderToast }}
        topOffset={insets.top + HEADER_CLEARANCE_PT}
        bottomOffset={Math.max(clearance, footerHeightPt) + SPACING.md}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.text,
    boxShadow: FLOATING_SHADOW,
  },
  error: { backgroundColor: COLORS.danger },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
