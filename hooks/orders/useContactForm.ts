import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { showToast } from '@/hooks/show-toast';
import { useStoredValue } from '@/hooks/useStoredValue';
import { orderContactStore } from '@/store/order-contact-store';
import type { OrderContact } from '@/types/order-api.types';
import { contactSchema } from '@/utils/orders/contact-schema';

/** The address form. It starts with the text typed last time, and stores every change. */
export function useContactForm(): UseFormReturn<OrderContact> {
  const form = useForm<OrderContact>({
    defaultValues: useStoredValue(orderContactStore),
    resolver: zodResolver(contactSchema),
    mode: 'onTouched',
  });
  const { subscribe } = form;

  useEffect(() => {
    let hasReportedFailure = false;
    const reportFailure = (): void => {
      if (!hasReportedFailure) showToast('error', 'Your address didn’t save. Free up some space.');
      hasReportedFailure = true;
    };
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        void orderContactStore.updateValue(() => ({ ...values })).catch(reportFailure),
    });
  }, [subscribe]);

  return form;
}
