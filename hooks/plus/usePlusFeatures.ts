import { AR_PREVIEW_FEATURE, PLUS_FEATURES } from '@/constants/plus-features';
import { useServices } from '@/hooks/useServices';
import type { PlusFeature } from '@/types/billing.types';

type FeatureText = (typeof PLUS_FEATURES)[PlusFeature] | typeof AR_PREVIEW_FEATURE;

/** The Plus features as this device offers them. Only a device that has AR mentions it. */
export function usePlusFeatures(): Readonly<Record<PlusFeature, FeatureText>> {
  const { wallAr } = useServices();
  return wallAr.isSupported()
    ? { ...PLUS_FEATURES, 'wall-preview': AR_PREVIEW_FEATURE }
    : PLUS_FEATURES;
}
