/** Returns "$8.90" for 890. Samples are always priced in US dollars. */
export function formatPrice(amountCents: number): string {
  return `$${(amountCents / 100).toFixed(2)}`;
}
