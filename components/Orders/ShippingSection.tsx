import { useState, type ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/Button/TextButton';
import { Badge } from '@/components/Chip/Badge';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ContactFields } from '@/components/Orders/ContactFields';
import { ContactSummary } from '@/components/Orders/ContactSummary';
import { useRecords } from '@/hooks/useRecords';
import { orderStore } from '@/store/order-store';
import type { OrderContact } from '@/types/order-api.types';
import { findConfirmedContact } from '@/utils/orders/find-confirmed-contact';

/** An address that a paid order has used shows as a summary. Any other shows its fields. */
export function ShippingSection({
  form,
}: {
  readonly form: UseFormReturn<OrderContact>;
}): ReactNode {
  const orders = useRecords(orderStore);
  const { defaultValues, errors } = useFormState({ control: form.control });
  const [summaryContact, setSummaryContact] = useState(() =>
    findConfirmedContact(orders, defaultValues),
  );
  if (summaryContact && Object.keys(errors).length > 0) setSummaryContact(null);

  return (
    <>
      <SectionHeader title="Ship to">
        <View style={styles.badge}>
          <Badge label="Ships within the US" icon="cube" />
        </View>
      </SectionHeader>
      {summaryContact ? (
        <ContactSummary contact={summaryContact}>
          <TextButton
            label="Edit"
            accessibilityLabel="Edit address"
            onPress={() => setSummaryContact(null)}
          />
        </ContactSummary>
      ) : (
        <ContactFields form={form} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '60%' },
});
