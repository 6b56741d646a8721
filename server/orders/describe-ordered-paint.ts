import type { Order } from '@/server/database/schema.types';

/** A paint without a name of its own has its brand and code as its name; neither is repeated. */
export function describeOrderedPaint({ paintBrand, paintName, paintCode }: Order): string {
  const prefix = paintName.startsWith(paintBrand) ? '' : paintBrand;
  const suffix = paintName.endsWith(paintCode) ? '' : paintCode;
  return `${prefix} ${paintName} ${suffix}`.trim();
}
