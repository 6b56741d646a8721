const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** For display only. A word joiner is invisible, so unlike U+2011 it needs no glyph in the font. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE).replace(/-/g, `-${WORD_JOINER}`);
}
