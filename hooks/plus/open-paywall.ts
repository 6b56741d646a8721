import { router } from 'expo-router';
import { readPlusAccess } from '@/hooks/plus/read-plus-access';
import type { PlusFeature } from '@/types/billing.types';

let deferredAction: (() => unknown) | undefined;

/** `onUnlock` runs once if the paywall closes with Plus active. */
export function openPaywall(feature?: PlusFeature, onUnlock?: () => unknown): void {
  deferredAction = onUnlock;
  // Unlike push, navigate opens one paywall on a double tap.
  router.navigate({ pathname: '/paywall', params: feature ? { feature } : {} });
}

/** The paywall calls it on unmount, which covers Close, Android back and the back swipe. */
export function settleDeferredAction(): void {
  const action = deferredAction;
  deferredAction = undefined;
  // The timeout lets the calling screen regain focus first.
  if (action && readPlusAccess() === 'unlocked') setTimeout(() => action());
}
