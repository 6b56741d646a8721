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

const INITIAL_SCOPE = { factor: 1, isNegated: false, isExcess: false, isAccent: false };

/** Applies each operator and degree word in `tokens` to the keywords in its scope. */
export function listTerms(allTokens: readonly MoodToken[]): MoodTerm[] {
  const tokens = allTokens.filter(
    (token, index) => !isRedundantFamily(token, allTokens[index - 1]),
  );
  const terms: MoodTerm[] = [];
  let scope = INITIAL_SCOPE;

  tokens.forEach((token, index) => {
    if (token.kind === 'degree') scope = { ...scope, factor: token.factor };
    if (token.kind === 'negation') scope = { ...scope, isNegated: true };
    if (token.kind === 'excess') scope = { ...scope, isNegated: true, isExcess: true };
    if (token.kind === 'accent-prefix') scope = { ...scope, isAccent: true };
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

    // The scope spans "no red, pink or orange" and "no bright red", but not "not too dark green".
    const isScopeOpen = kindAfterRun === 'alternative' || (isBoundToColor && !scope.isExcess);
    scope = isScopeOpen ? { ...scope, factor: 1 } : INITIAL_SCOPE;
  });
  return terms;
}

/** True for the "blue" of "navy blue". */
function isRedundantFamily(token: MoodToken, previousToken?: MoodToken): boolean {
  return (
    token.kind === 'color' &&
    previousToken?.kind === 'color' &&
    previousToken.shades.every((shade) => token.shades.includes(shade))
  );
}
