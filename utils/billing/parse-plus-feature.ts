import { PLUS_FEATURES } from '@/constants/plus-features';
import type { PlusFeature } from '@/types/billing.types';

/** Returns undefined for a route parameter that names no feature. */
export function parsePlusFeature(parameter: unknown): PlusFeature | undefined {
  return (Object.keys(PLUS_FEATURES) as PlusFeature[]).find((feature) => feature === parameter);
}
