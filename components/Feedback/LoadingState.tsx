import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function LoadingState({ message }: { readonly message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={COLORS.accent} />
      <AppText color={COLORS.textSecondary} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
