/**
 * One line of text per catalog row. Without a JIT, native passes over one long string are several
 * times faster than a call per row, both for normalizing and for searching.
 */
export interface LineIndex {
  readonly lines: readonly string[];
  /** The lines, each preceded by `\n`. */
  readonly text: string;
  /** The offset in `text` at which each line ends. */
  readonly endOffsets: Int32Array;
}

export function createLineIndex(joinedLines: string): LineIndex {
  const lines = joinedLines.split('\n');
  const endOffsets = new Int32Array(lines.length);
  for (let rowIndex = 0, offset = 0; rowIndex < lines.length; rowIndex++) {
    offset += 1 + lines[rowIndex].length;
    endOffsets[rowIndex] = offset;
  }
  return { lines, text: `\n${joinedLines}`, endOffsets };
}

/** A leading `\n` anchors a substring to the start of the line. */
export function findRowsContainingAny(
  { text, endOffsets }: LineIndex,
  substrings: readonly string[],
): number[] {
  const rowIndexes = new Set<number>();
  for (const substring of substrings) {
    let rowIndex = 0;
    let offset = text.indexOf(substring);
    while (offset >= 0 && offset < text.length) {
      while (endOffsets[rowIndex] <= offset) rowIndex++;
      rowIndexes.add(rowIndex);
      offset = text.indexOf(substring, endOffsets[rowIndex]);
    }
  }
  return [...rowIndexes];
}
