import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon/Icon';
import { IconCircle } from '@/components/Icon/IconCircle';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING, type Tone } from '@/constants/design';

interface EmptyStateProps extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly tone?: Tone;
}

/** An empty, missing or failed state. `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} size={68} tone={tone} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={COLORS.textSecondary} isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 300 },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md },
});
