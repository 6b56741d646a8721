import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';

export function LoadingState({ message }: { readonly message: string }): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={COLORS.accent} />
      <AppText aria-live="polite" color={COLORS.textSecondary} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
