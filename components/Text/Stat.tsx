import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';

export interface StatProps {
  readonly value: string;
  readonly label: string;
  readonly isLarge?: boolean;
  /** Replaces the equal share. */
  readonly style?: ViewStyle;
}

/** A figure above its plain-word meaning. Siblings share a row equally. */
export function Stat({ value, label, isLarge = false, style = styles.stat }: StatProps): ReactNode {
  return (
    <View accessible style={style}>
      <AppText variant={isLarge ? 'display' : 'title'}>{value}</AppText>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1 },
});
