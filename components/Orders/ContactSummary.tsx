import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { IconCircle } from '@/components/Icon/IconCircle';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';
import type { OrderContact } from '@/types/order-api.types';

interface ContactSummaryProps extends PropsWithChildren {
  readonly contact: OrderContact;
}

/** The whole address, never truncated. `children` sit at the trailing edge. */
export function ContactSummary({ contact, children }: ContactSummaryProps): ReactNode {
  const { name, line1, city, region, postal, email } = contact;
  return (
    <Card isPadded style={styles.card}>
      <IconCircle icon="home" />
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {`${line1}\n${city}, ${region} ${postal}\n${email}`}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
