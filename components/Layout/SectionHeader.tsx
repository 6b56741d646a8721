import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { MIN_TARGET_PT, SPACING } from '@/constants/design';

interface SectionHeaderProps extends PropsWithChildren {
  readonly title: string;
}

/** `children`, such as a `TextButton` or a `Badge`, sit at the trailing edge. */
export function SectionHeader({ title, children }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
});
