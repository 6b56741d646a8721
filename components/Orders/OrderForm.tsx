import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { PaymentNotice } from '@/components/Orders/PaymentNotice';
import { PriceSummary } from '@/components/Orders/PriceSummary';
import { SampleCard } from '@/components/Orders/SampleCard';
import { ShippingSection } from '@/components/Orders/ShippingSection';
import { useContactForm } from '@/hooks/orders/useContactForm';
import { useOrderPayment } from '@/hooks/orders/useOrderPayment';
import type { CatalogColor } from '@/types/catalog.types';
import type { OrderContact } from '@/types/order-api.types';
import type { Scan } from '@/types/scan.types';
import { formatPrice } from '@/utils/orders/format-price';
import { CONTACT_FIELD_NAMES } from '@/utils/orders/is-same-contact';

/** The height of the footer, which stays above the keyboard, plus the focused field's error message. */
const KEYBOARD_CLEARANCE_PT = 120;

interface OrderFormProps {
  readonly color: CatalogColor;
  readonly scan: Scan | null;
}

export function OrderForm({ color, scan }: OrderFormProps): ReactNode {
  const form = useContactForm();

  const showFieldErrors = (messages: Partial<OrderContact>): void => {
    for (const name of CONTACT_FIELD_NAMES) {
      if (messages[name]) form.setError(name, { message: messages[name] });
    }
  };

  const { amountCents, isPaying, problem, startPayment } = useOrderPayment({
    colorId: color.id,
    scanId: scan?.id,
    onInvalidContact: showFieldErrors,
  });

  const submitForm = form.handleSubmit((contact) => {
    Keyboard.dismiss();
    startPayment(contact);
  });

  const footer = (
    <>
      {problem && <PaymentNotice problem={problem} />}
      <Button label={`Pay ${formatPrice(amountCents)}`} isLoading={isPaying} onPress={submitForm} />
    </>
  );

  return (
    <DetailScreen title="Order sample" footer={footer} isFooterSticky>
      <ScreenScrollView bottomOffset={KEYBOARD_CLEARANCE_PT}>
        <SampleCard color={color} scan={scan} />
        <ShippingSection form={form} />
        <SectionHeader title="Price" />
        <PriceSummary amountCents={amountCents} />
        <Notice
          icon="shield-checkmark-outline"
          message="You pay by card on Stripe’s secure page. We never see your card number."
        />
      </ScreenScrollView>
    </DetailScreen>
  );
}
