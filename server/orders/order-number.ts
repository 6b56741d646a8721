import { randomInt } from 'node:crypto';

const PREFIX = 'SL-';
/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SYMBOL_COUNT = 8;

export function createOrderNumber(): string {
  const symbols = Array.from({ length: SYMBOL_COUNT }, () => ALPHABET[randomInt(ALPHABET.length)]);
  return PREFIX + symbols.join('');
}

/** Accepts any case and separators, a missing prefix, and O, I or L typed for 0 and 1. */
export function normalizeOrderNumber(text: string): string {
  const symbols = text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/^SL/, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return PREFIX + symbols;
}
