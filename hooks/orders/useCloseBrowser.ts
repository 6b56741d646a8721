import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';

/** For a screen that follows a payment: on iOS the payment page would otherwise still cover it. */
export function useCloseBrowser(): void {
  const { links } = useServices();
  useEffect(() => void links.closeBrowser(), [links]);
}
