import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';

interface StatProps {
  readonly value: string;
  readonly label: string;
  readonly isLarge?: boolean;
}

/** A figure above its plain-word meaning. Siblings share a row equally. */
export function Stat({ value, label, isLarge = false }: StatProps): ReactNode {
  return (
    <View accessible style={styles.stat}>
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
