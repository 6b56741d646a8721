import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';

interface FigurePairProps {
  readonly figure?: string;
  readonly caption: string;
}

/** The right-aligned lines at the end of a row. */
export function FigurePair({ figure, caption }: FigurePairProps): ReactNode {
  return (
    <View style={styles.pair}>
      {!!figure && <AppText variant="bodyStrong">{figure}</AppText>}
      <AppText variant="caption" color={COLORS.textSecondary}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-end' },
});
