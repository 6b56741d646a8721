import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { SAMPLE_TOTAL_CENTS } from '@/constants/sample-order';
import { submitOrder } from '@/hooks/orders/submit-order';
import { useConfirmationRedirect } from '@/hooks/orders/useConfirmationRedirect';
import { useOrderSync } from '@/hooks/orders/useOrderSync';
import { usePaymentPolling } from '@/hooks/orders/usePaymentPolling';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { orderStore } from '@/store/order-store';
import type { OrderContact } from '@/types/order-api.types';
import type { SampleOrder, SubmissionResult } from '@/types/order.types';
import { findUnpaidOrder } from '@/utils/orders/find-unpaid-order';
import { getPaymentProblem, type PaymentProblem } from '@/utils/orders/get-payment-problem';
import { isSameContact } from '@/utils/orders/is-same-contact';
import { isOrderPaid } from '@/utils/orders/order-stage';

interface OrderPaymentOptions {
  readonly colorId: string;
  readonly scanId?: string;
  /** Receives the server's messages, by field, for a contact that it refused. */
  readonly onInvalidContact: (messages: Partial<OrderContact>) => void;
}

interface OrderPayment {
  readonly amountCents: number;
  readonly isPaying: boolean;
  readonly problem: PaymentProblem | null;
  readonly startPayment: (contact: OrderContact) => void;
}

export function useOrderPayment({
  colorId,
  scanId,
  onInvalidContact,
}: OrderPaymentOptions): OrderPayment {
  const { api, clock, dialogs, links } = useServices();
  const navigation = useNavigation();
  const { isRunning, runAction } = useAction();
  const { startSync } = useOrderSync();
  const [lastResult, setLastResult] = useState<SubmissionResult | null>(null);
  const [quotedAmountCents, setQuotedAmountCents] = useState<number>();
  const orders = useRecords(orderStore);
  const unpaidOrder = findUnpaidOrder(orders, colorId);
  // After a price change on the server, the newest order's total supersedes `SAMPLE_TOTAL_CENTS`.
  const amountCents =
    quotedAmountCents ?? (unpaidOrder ?? orders.at(0))?.amountCents ?? SAMPLE_TOTAL_CENTS;
  usePaymentPolling(unpaidOrder);
  useConfirmationRedirect(colorId);

  const confirmRepeat = async ({ orderNumber }: SampleOrder): Promise<boolean> => {
    const choice = await dialogs.askChoice({
      title: 'Order this color again?',
      message: `You’ve just paid for a sample of it in order ${orderNumber}.`,
      choices: [{ value: 'repeat', label: 'Order another' }],
    });
    return choice === 'repeat';
  };

  const presentOrder = async (order: SampleOrder, contact: OrderContact): Promise<void> => {
    if (order.checkoutUrl && navigation.isFocused()) {
      await links
        .openBrowser(order.checkoutUrl)
        .catch(() => showToast('error', 'The payment page didn’t open. Try again.'));
      startSync();
    } else if (isOrderPaid(order) && !isSameContact(order.contact, contact)) {
      await dialogs.askChoice({
        title: 'Your first try went through',
        message: `It was paid before you changed your details, so it ships to ${order.contact.line1}. You were charged only once.`,
        choices: [],
        cancelLabel: 'OK',
      });
    }
  };

  const startPayment = (contact: OrderContact): void =>
    void runAction(async () => {
      const input = { colorId, scanId, contact, amountCents };
      const result = await submitOrder({ api, clock, input, confirmRepeat });
      setLastResult(result);
      if (result.type === 'price-changed') setQuotedAmountCents(result.amountCents);
      if (result.type === 'invalid-contact') onInvalidContact(result.messages);
      if (result.type === 'responded') await presentOrder(result.order, contact);
    });

  const problem = isRunning ? null : getPaymentProblem(lastResult, unpaidOrder);
  return { amountCents, isPaying: isRunning, problem, startPayment };
}
