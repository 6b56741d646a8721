import type { PropsWithChildren, ReactNode } from 'react';
import { PaintDetails } from '@/components/Paint/PaintDetails';
import { ScanBadges } from '@/components/Result/ScanBadges';
import { SwatchPair } from '@/components/Result/SwatchPair';
import type { ColorMatch } from '@/types/catalog.types';
import type { Scan } from '@/types/scan.types';
import { describeDeltaE, formatDeltaE } from '@/utils/color/describe-delta-e';

interface MatchSummaryProps extends PropsWithChildren {
  readonly scan: Scan;
  readonly match: ColorMatch;
}

/** A scan beside its best match, for Result and the share card. `children` form the last row. */
export function MatchSummary({
  scan,
  match: { color, deltaE },
  children,
}: MatchSummaryProps): ReactNode {
  return (
    <>
      <SwatchPair scanHex={scan.hex} matchHex={color.hex} />
      <PaintDetails
        color={color}
        badges={<ScanBadges scan={scan} />}
        stat={{ value: describeDeltaE(deltaE), label: `Difference ${formatDeltaE(deltaE)}` }}
      >
        {children}
      </PaintDetails>
    </>
  );
}
