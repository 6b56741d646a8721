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

const INITIAL_SCOPE: Scope = { factor: 1, isNegated: false, isExcess: false, isAccent: false };

/** Applies each operator and degree word in `allTokens` to the keywords in its scope. */
export function listTerms(allTokens: readonly MoodToken[]): MoodTerm[] {
  const tokens = allTokens.filter(
    (token, index) => !isRedundantFamily(token, allTokens[index - 1]),
  );
  const terms: MoodTerm[] = [];
  let scope = INITIAL_SCOPE;

  tokens.forEach((token, index) => {
    scope = updateScope(scope, token);
    if (token.kind !== 'theme' && token.kind !== 'color' && token.kind !== 'modifier') return;

    const nextKinds = tokens.slice(index + 1).map(({ kind }) => kind);
    const kindAfterRun = nextKinds.find((kind) => kind !== token.kind);
    const isBoundToColor = token.kind === 'modifier' && kindAfterRun === 'color';
    const isAccent = scope.isAccent || nextKinds[0] === 'accent-suffix';
    terms.push({
      token,
      factor: scope.factor,
      isNegated: scope.isNegated,
      isAccent,
      isBoundToColor,
    });

    // The scope spans "no red, pink or orange", "no red and yellow" and "no bright red".
    const isInList =
      kindAfterRun === 'alternative' ||
      (token.kind === 'color' && nextKinds[0] === 'conjunction' && nextKinds[1] === 'color');
    const isScopeOpen = isInList || (isBoundToColor && !scope.isExcess);
    scope = isScopeOpen ? { ...scope, factor: 1 } : INITIAL_SCOPE;
  });
  return terms;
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
