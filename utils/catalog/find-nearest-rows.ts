import type { LabColumns } from '@/types/catalog.types';
import type { Lab } from '@/types/color.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';

export interface RowMatch {
  readonly rowIndex: number;
  readonly deltaE: number;
}

export function findNearestRows(
  labs: LabColumns,
  lab: Lab,
  limit: number,
  isEligible?: (rowIndex: number) => boolean,
): RowMatch[] {
  const matches: RowMatch[] = [];
  const chroma = Math.hypot(lab.a, lab.b);
  let threshold = Infinity;
  let start = 0;
  while (start < labs.L.length && labs.L[start] < lab.L) start++;
  for (const step of [1, -1]) {
    for (
      let rowIndex = step > 0 ? start : start - 1;
      rowIndex >= 0 && rowIndex < labs.L.length;
      rowIndex += step
    ) {
      const L = labs.L[rowIndex],
        a = labs.a[rowIndex],
        b = labs.b[rowIndex];
      if (Math.abs(L - lab.L) / (1 + 0.015 * Math.abs((L + lab.L) / 2 - 50)) > threshold) break;
      if (
        (0.133 * ((a - lab.a) ** 2 + (b - lab.b) ** 2)) /
          (1 + 0.03375 * (chroma + Math.sqrt(a * a + b * b))) ** 2 >
        threshold ** 2
      )
        continue;
      if (isEligible && !isEligible(rowIndex)) continue;
      const deltaE = calculateDeltaE(lab, { L, a, b });
      if (deltaE > threshold) continue;
      matches.push({ rowIndex, deltaE });
      matches.sort(
        (first, second) => first.deltaE - second.deltaE || first.rowIndex - second.rowIndex,
      );
      if (matches.length > limit) matches.pop();
      if (matches.length === limit) threshold = matches[limit - 1].deltaE;
    }
  }
  return matches;
}
