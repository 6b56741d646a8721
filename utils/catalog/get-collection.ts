const BENJAMIN_MOORE_COLLECTIONS = [
  { codePattern: /^\d+$/, name: 'Classics' },
  { codePattern: /^\d{4}-\d\d$/, name: 'Color Preview' },
  { codePattern: /^HC-/, name: 'Historical' },
  { codePattern: /^OC-/, name: 'Off-White' },
  { codePattern: /^AF-/, name: 'Affinity' },
  { codePattern: /^CSP-/, name: 'Color Stories' },
  { codePattern: /^CW-/, name: 'Williamsburg' },
  { codePattern: /^CC-/, name: 'Designer Classics' },
];

/** No source lists collections, and only Benjamin Moore's codes encode them. */
export function getCollection(brand: string, code: string): string | undefined {
  if (brand !== 'Benjamin Moore') return undefined;
  return BENJAMIN_MOORE_COLLECTIONS.find(({ codePattern }) => codePattern.test(code))?.name;
}
