import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Chip/Badge';
import { ChipFan } from '@/components/Plus/ChipFan';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';

interface PlanHeadingProps {
  readonly title: string;
  readonly badge: BadgeProps;
  readonly detail: string;
}

export function PlanHeading({ title, badge, detail }: PlanHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <Badge {...badge} />
        </View>
        <ChipFan />
      </View>
      <AppText color={COLORS.textSecondary}>{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
