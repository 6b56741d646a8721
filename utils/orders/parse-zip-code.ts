/** The separator is any run of spaces, hyphens, typographic dashes and minus signs. */
const ZIP_CODE_PATTERN = /^(\d{5})[\s\u2010-\u2015\u2212-]*(\d{4})?$/;

/** Returns `12345` or `12345-6789`, or null if `text` is neither a ZIP nor a ZIP+4 code. */
export function parseZipCode(text: string): string | null {
  const match = ZIP_CODE_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) return null;
  const [, zipCode, addOnCode] = match;
  return addOnCode ? `${zipCode}-${addOnCode}` : zipCode;
}
