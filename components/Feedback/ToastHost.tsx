import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { TextButton } from '@/components/Button/TextButton';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, FLOATING_SHADOW, RADII, SPACING } from '@/constants/design';
import type { ToastAction } from '@/hooks/show-toast';

/** Keeps the toast below the header's buttons. */
const HEADER_CLEARANCE_PT = 62;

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
    <View style={[styles.toast, isError && styles.error]}>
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

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      topOffset={insets.top + HEADER_CLEARANCE_PT}
    />
  );
}

const styles = StyleSheet.create({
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
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
