import type { MoodToken } from '@/types/mood.types';

/** A theme, color or modifier, with the effect of the words around it. */
export interface MoodTerm {
  readonly token: Extract<MoodToken, { kind: 'theme' | 'color' | 'modifier' }>;
  readonly factor: number;
  readonly isNegated: boolean;
  readonly isAccent: boolean;
  /** True for a modifier that describes the next color, as in "soft warm gray". */
  readonly isBoundToColor: boolean;
}

interface Scope extends Pick<MoodTerm, 'factor' | 'isNegated' | 'isAccent'> {
  /** True after "too", which negates one modifier and not the color behind it. */
  readonly isExcess: boolean;
}

type TokenKind = MoodToken['kind'];

const INITIAL_SCOPE: Scope = { factor: 1, isNegated: false, isExcess: false, isAccent: false };

/** Applies each operator and degree word in `allTokens` to the keywords in its scope. */
export function listTerms(allTokens: readonly MoodToken[]): MoodTerm[] {
  const tokens = allTokens.filter(
    (token, index) => !isRedundantFamily(token, allTokens[index - 1]),
  );
  const kinds = tokens.map(({ kind }) => kind);
  const terms: MoodTerm[] = [];
  let scope = INITIAL_SCOPE;

  tokens.forEach((token, index) => {
    scope = updateScope(scope, token);
    if (token.kind !== 'theme' && token.kind !== 'color' && token.kind !== 'modifier') return;

    const isBoundToColor = isColorModifier(kinds, index);
    const isAccent = scope.isAccent || kinds[index + 1] === 'accent-suffix';
    terms.push({
      token,
      factor: scope.factor,
      isNegated: scope.isNegated,
      isAccent,
      isBoundToColor,
    });

    // The scope spans a list, and the modifier and color of "no bright red".
    const isScopeOpen = hasNextListItem(kinds, index, scope) || (isBoundToColor && !scope.isExcess);
    scope = isScopeOpen ? { ...scope, factor: 1 } : INITIAL_SCOPE;
  });
  return terms;
}

function findKindAfterRun(kinds: readonly TokenKind[], index: number): TokenKind | undefined {
  return kinds.slice(index).find((kind) => kind !== kinds[index]);
}

function isColorModifier(kinds: readonly TokenKind[], index: number): boolean {
  return kinds[index] === 'modifier' && findKindAfterRun(kinds, index) === 'color';
}

function startsWithConnector([firstKind, secondKind]: readonly TokenKind[]): boolean {
  return firstKind === 'alternative' || (firstKind === 'conjunction' && secondKind === 'color');
}

/** True if the keyword at `index` is in a list that continues after it. */
function hasNextListItem(kinds: readonly TokenKind[], index: number, scope: Scope): boolean {
  const isColor = kinds[index] === 'color';
  const listItemKinds = (start: number, end?: number): TokenKind[] =>
    kinds.slice(start, end).filter((_, offset) => !isColorModifier(kinds, start + offset));
  const nextKinds = listItemKinds(index + 1);
  if (isColor && startsWithConnector(nextKinds)) return true;
  if (!isColor || !scope.isNegated) return findKindAfterRun(kinds, index) === 'alternative';

  // Tokens carry no commas, so adjacent colors form a list only if it has at least three items:
  // "no red, yellow and orange", but not "no yellow, sage" or "no red or yellow, sage and cream".
  const previousKind = listItemKinds(0, index).at(-1);
  const isLastItem = previousKind === 'alternative' || previousKind === 'conjunction';
  if (isLastItem || nextKinds[0] !== 'color') return false;
  return (
    previousKind === 'color' || nextKinds[1] === 'color' || startsWithConnector(nextKinds.slice(1))
  );
}

function updateScope(scope: Scope, token: MoodToken): Scope {
  switch (token.kind) {
    case 'degree':
      return { ...scope, factor: token.factor };
    case 'negation':
      return { ...scope, isNegated: true };
    case 'excess':
      return { ...scope, isNegated: true, isExcess: true };
    case 'modifier':
      return { ...scope, isAccent: scope.isAccent || token.isAccentPrefix };
    case 'unknown':
      // It consumes the operator before it, as in "no idea, calm".
      return INITIAL_SCOPE;
    default:
      return scope;
  }
}

/** True for the "blue" of "navy blue". */
function isRedundantFamily(token: MoodToken, previousToken?: MoodToken): boolean {
  return (
    token.kind === 'color' &&
    previousToken?.kind === 'color' &&
    previousToken.shades.every((shade) => token.shades.includes(shade))
  );
}
