import { PLANS, PRODUCT_IDS } from '@/constants/billing';
import type { Plan } from '@/types/billing.types';

export function findPlan(productIds: readonly string[]): Plan | undefined {
  return PLANS.find((plan) => productIds.includes(PRODUCT_IDS[plan]));
}
