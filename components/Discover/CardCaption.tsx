import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';

interface CardCaptionProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle: string;
}

/** The name of the picture above it. `children` sit at the trailing edge. */
export function CardCaption({ title, subtitle, children }: CardCaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
