/**
 * Reduces `text` to lower-case ASCII letters, digits and spaces. Line breaks are kept, so that
 * one call can normalize every name.
 */
export function normalizeSearchText(text: string): string {
  return (
    text
      // Before NFKD, which would turn ´ into a space and ™ into letters.
      .replace(/['‘’ʼ`´™]/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replaceAll('&', ' and ')
      .replace(/[^a-z0-9 \n]/g, (character) => (isCombiningMark(character) ? '' : ' '))
  );
}

function isCombiningMark(character: string): boolean {
  return character >= '\u0300' && character <= '\u036f';
}
