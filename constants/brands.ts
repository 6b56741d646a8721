/** Display names, with the most widely sold brands first. */
export const BRANDS = [
  'Sherwin-Williams',
  'Benjamin Moore',
  'Behr',
  'Valspar',
  'PPG',
  'Dunn-Edwards',
  'Farrow & Ball',
  'KILZ',
  'Dutch Boy',
  'Vista Paint',
  'Hallman Lindsay',
  'Colorhouse',
] as const;

export type Brand = (typeof BRANDS)[number];
