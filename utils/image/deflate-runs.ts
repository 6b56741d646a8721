import { processChunks } from '@/utils/time/run-in-slices';

/** Deflate with a 32 KiB window and no preset dictionary (RFC 1950, section 2.2). */
const ZLIB_HEADER = [0x78, 0x01];
const ADLER_MODULUS = 65521;
/** BFINAL, then BTYPE 01 for fixed Huffman codes (RFC 1951, section 3.2.3). */
const BLOCK_HEADER: Code = { bits: 0b011, bitCount: 3 };
const END_OF_BLOCK_SYMBOL = 256;
const MIN_MATCH_LENGTH = 3;
/** One less than deflate allows, since length 258 is an exception to `createMatchCode`. */
const MAX_MATCH_LENGTH = 257;
const DISTANCE_BIT_COUNT = 5;
const MAX_BITS_PER_LITERAL = 9;
const MAX_FRAMING_BYTE_COUNT = 8;

/** `bits` are written from the least significant. */
interface Code {
  readonly bits: number;
  readonly bitCount: number;
}

/**
 * Returns a zlib stream whose only matches repeat the previous byte, in time slices. Under an
 * interpreter, pako's run-length strategy is several times slower, because it updates its hash
 * chains and its checksum for every byte of a run.
 */
export async function deflateRuns(input: Uint8Array): Promise<Uint8Array> {
  const literalCodes = Array.from({ length: 256 }, (_, byte) => createSymbolCode(byte));
  const matchCodes = Array.from({ length: MAX_MATCH_LENGTH - MIN_MATCH_LENGTH + 1 }, (_, offset) =>
    createMatchCode(offset),
  );
  const output = new Uint8Array(
    Math.ceil((input.length * MAX_BITS_PER_LITERAL) / 8) + MAX_FRAMING_BYTE_COUNT,
  );
  output.set(ZLIB_HEADER);
  let outputLength = ZLIB_HEADER.length;
  let pendingBits = 0;
  let pendingBitCount = 0;
  const writeCode = ({ bits, bitCount }: Code): void => {
    pendingBits |= bits << pendingBitCount;
    for (pendingBitCount += bitCount; pendingBitCount >= 8; pendingBitCount -= 8) {
      output[outputLength++] = pendingBits;
      pendingBits >>= 8;
    }
  };

  let adlerLow = 1;
  let adlerHigh = 0;
  writeCode(BLOCK_HEADER);
  await processChunks(input.length, (start, end) => {
    for (let index = start; index < end;) {
      const byte = input[index];
      const runStart = index++;
      const runLimit = end - index < MAX_MATCH_LENGTH ? end : index + MAX_MATCH_LENGTH;
      while (index < runLimit && input[index] === byte) index++;
      const runLength = index - runStart;
      if (runLength > MIN_MATCH_LENGTH) {
        writeCode(literalCodes[byte]);
        writeCode(matchCodes[runLength - 1 - MIN_MATCH_LENGTH]);
      } else {
        for (let count = 0; count < runLength; count++) writeCode(literalCodes[byte]);
      }
      // Adler-32 of `runLength` equal bytes, in closed form.
      const triangularNumber = (runLength * (runLength + 1)) >> 1;
      adlerHigh = (adlerHigh + runLength * adlerLow + triangularNumber * byte) % ADLER_MODULUS;
      adlerLow = (adlerLow + runLength * byte) % ADLER_MODULUS;
    }
  });
  writeCode(createSymbolCode(END_OF_BLOCK_SYMBOL));
  if (pendingBitCount > 0) output[outputLength++] = pendingBits;
  const checksum = [adlerHigh >> 8, adlerHigh, adlerLow >> 8, adlerLow];
  output.set(checksum, outputLength);
  return output.subarray(0, outputLength + checksum.length);
}

/** The fixed literal and length codes of RFC 1951, section 3.2.6. */
function createSymbolCode(symbol: number): Code {
  if (symbol < 144) return reverseBits(0b00110000 + symbol, 8);
  if (symbol < 256) return reverseBits(0b110010000 + symbol - 144, 9);
  if (symbol < 280) return reverseBits(symbol - 256, 7);
  return reverseBits(0b11000000 + symbol - 280, 8);
}

/**
 * A match of `MIN_MATCH_LENGTH + lengthOffset` bytes (RFC 1951, section 3.2.5): the length symbol,
 * its extra bits, then the code of distance 1, which is all zeros.
 */
function createMatchCode(lengthOffset: number): Code {
  const extraBitCount = Math.max(0, 29 - Math.clz32(lengthOffset));
  const symbol = END_OF_BLOCK_SYMBOL + 1 + 4 * extraBitCount + (lengthOffset >> extraBitCount);
  const { bits, bitCount } = createSymbolCode(symbol);
  return {
    bits: bits | ((lengthOffset % (1 << extraBitCount)) << bitCount),
    bitCount: bitCount + extraBitCount + DISTANCE_BIT_COUNT,
  };
}

function reverseBits(value: number, bitCount: number): Code {
  let bits = 0;
  for (let bit = 0; bit < bitCount; bit++) bits = (bits << 1) | ((value >> bit) & 1);
  return { bits, bitCount };
}
