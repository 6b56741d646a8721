import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon/Icon';
import { IconCircle } from '@/components/Icon/IconCircle';
import { Sheet } from '@/components/Sheet/Sheet';
import type { SheetProps } from '@/components/Sheet/SheetPanel';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING, type Tone } from '@/constants/design';

interface IconSheetProps extends Omit<SheetProps, 'header'> {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly subtitle?: string;
}

/** A sheet that reports an outcome, with an icon beside its title. */
export function IconSheet({ icon, tone, subtitle, ...sheetProps }: IconSheetProps): ReactNode {
  const header = (
    <View style={styles.header}>
      <IconCircle icon={icon} size={52} tone={tone} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {sheetProps.title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
  return <Sheet {...sheetProps} header={header} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
