import type { ShadeName } from '@/constants/mood/shades';
import type { Catalog, CatalogColor } from '@/types/catalog.types';
import type { Lab } from '@/types/color.types';
import type { Harmony, HarmonyKind } from '@/types/harmony.types';
import { findDistinctColors } from '@/utils/catalog/find-distinct-colors';
import { convertLabToLch, convertLchToLab } from '@/utils/color/convert-lch';
import { getShade } from '@/utils/mood/shade-table';

interface SchemeTarget {
  readonly kind: HarmonyKind;
  readonly labs: readonly Lab[];
}

/** Below this chroma, a 30° hue rotation is a difference of about ΔE 3 or less. */
const NEAR_NEUTRAL_CHROMA = 7;
const TONAL_LIGHTNESSES = [93, 76, 56, 32];
const WARM_ACCENT_NAMES: readonly ShadeName[] = ['honey', 'terracotta', 'oxblood'];
const COOL_ACCENT_NAMES: readonly ShadeName[] = ['sage', 'denim', 'pine'];

/** Three schemes for `color`, in which no paint appears twice. `brand` limits them to its range. */
export function createHarmony(catalog: Catalog, color: CatalogColor, brand?: string): Harmony {
  const isNearNeutral = convertLabToLch(color.lab).C < NEAR_NEUTRAL_CHROMA;
  const targets = isNearNeutral ? listNeutralTargets(color.lab) : listHueTargets(color.lab);
  const excludedIds = [color.id];
  const schemes = targets.map(({ kind, labs }) => {
    const colors = findDistinctColors(catalog, labs, { excludedIds, brand });
    excludedIds.push(...colors.map(({ id }) => id));
    return { kind, colors };
  });
  return { isNearNeutral, schemes };
}

function listHueTargets(lab: Lab): SchemeTarget[] {
  const lch = convertLabToLch(lab);
  const rotateHue = (degrees: number): Lab => convertLchToLab({ ...lch, h: lch.h + degrees });
  return [
    { kind: 'complementary', labs: [180].map(rotateHue) },
    { kind: 'analogous', labs: [-30, 30].map(rotateHue) },
    { kind: 'triadic', labs: [120, 240].map(rotateHue) },
  ];
}

function listNeutralTargets(lab: Lab): SchemeTarget[] {
  // The color itself replaces the nearest tonal step.
  const lightnessGaps = TONAL_LIGHTNESSES.map((L) => Math.abs(L - lab.L));
  const nearestIndex = lightnessGaps.indexOf(Math.min(...lightnessGaps));
  const otherLightnesses = TONAL_LIGHTNESSES.filter((_, index) => index !== nearestIndex);
  return [
    { kind: 'tonal', labs: otherLightnesses.map((L) => ({ ...lab, L })) },
    { kind: 'warm', labs: WARM_ACCENT_NAMES.map((name) => getShade(name).lab) },
    { kind: 'cool', labs: COOL_ACCENT_NAMES.map((name) => getShade(name).lab) },
  ];
}
