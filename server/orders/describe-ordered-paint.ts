import type { Order } from '@/server/database/schema.types';

export function describeOrderedPaint({ paintBrand, paintName, paintCode }: Order): string {
  return `${paintBrand} ${paintName} ${paintCode}`.trim();
}
