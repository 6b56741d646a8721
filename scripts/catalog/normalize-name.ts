/** Repairs the whitespace, marks and punctuation of a source name. */
export function normalizeName(sourceName: string): string {
  return sourceName
    .replace(/Â?®/g, '')
    .replace(/\u2010/g, '-')
    .replace(/’/g, "'")
    .replace(/'S\b/g, "'s")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Some Behr names end in their label or in "(marquee)"; six consist of the label alone. */
export function removeBehrNameSuffix(name: string, label: string): string {
  // The label of "Black" is BLACK.
  if (!/\d/.test(label)) return name;
  return name.replace(new RegExp(` ?(\\(marquee\\)|\\(?${label}\\)?)$`, 'i'), '');
}

/** The source's code formatting also hit names that begin like a code: "AC-orn", "AF-rican". */
export function repairBenjaminMooreName(name: string): string {
  return name.replace(/^A([CF])-/, (_, letter: string) => `A${letter.toLowerCase()}`);
}
