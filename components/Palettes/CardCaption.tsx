import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';

interface CardCaptionProps extends PropsWithChildren {
  readonly name: string;
  readonly subtitle: string;
}

/** The name and chevron of a palette or project card. `children` sit at the leading edge. */
export function CardCaption({ name, subtitle, children }: CardCaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      {children}
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
