import { MAX_RECORD_VALUE_COUNT, MAX_NESTING_DEPTH, MAX_VALUE_COUNT } from '@/constants/backup';
import { runInSlices } from '@/utils/time/run-in-slices';

/** The depth inside a record: the file's object, a collection's array, then the record. */
const RECORD_DEPTH = 3;
const CHARACTERS_PER_STEP = 4096;

type StructureStatus = 'closed' | 'truncated' | 'too-deep' | 'too-large';

/**
 * Counts brackets and commas outside strings, to refuse text that would exhaust the stack or the
 * memory of `JSON.parse`. It does not check the syntax.
 */
export async function checkJsonStructure(text: string): Promise<StructureStatus> {
  let failure: StructureStatus | null = null;
  let index = 0;
  let depth = 0;
  let valueCount = 0;
  let recordValueCount = 0;

  const scanCharacters = (): void => {
    const endIndex = Math.min(index + CHARACTERS_PER_STEP, text.length);
    for (; index < endIndex && !failure; index++) {
      const character = text[index];
      if (character === '"') {
        index = findClosingQuote(text, index);
        if (index < 0) failure = 'truncated';
      } else if (character === '}' || character === ']') {
        depth--;
      } else if (character === ',' || character === '{' || character === '[') {
        valueCount++;
        recordValueCount = depth < RECORD_DEPTH ? 0 : recordValueCount + 1;
        if (character !== ',') depth++;
        if (depth > MAX_NESTING_DEPTH) failure = 'too-deep';
        if (valueCount > MAX_VALUE_COUNT || recordValueCount > MAX_RECORD_VALUE_COUNT) {
          failure = 'too-large';
        }
      }
    }
  };

  await runInSlices(() => {
    scanCharacters();
    return index < text.length && !failure;
  });
  return failure ?? (depth > 0 ? 'truncated' : 'closed');
}

/** Returns -1 if the string that opens at `openingIndex` never closes. */
function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (text[index - 1] === '\\' && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount++;
  return backslashCount % 2 === 1;
}
