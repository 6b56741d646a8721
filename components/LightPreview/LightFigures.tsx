import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import type { LightAppearance } from '@/types/light-preview.types';
import { describeDeltaE, formatDeltaE } from '@/utils/color/describe-delta-e';
import { describeShift } from '@/utils/light-preview/describe-shift';

/** The match with the scan under each light or, without a scan, the paint's shift under each lamp. */
export function LightFigures({
  appearances,
}: {
  readonly appearances: readonly LightAppearance[];
}): ReactNode {
  const hasScan = appearances.some(({ scan }) => scan);
  return (
    <>
      <SectionHeader title={hasScan ? 'The match in each light' : 'Once your eyes adjust'} />
      <RowGroup>
        {appearances
          .filter(({ light }) => hasScan || light.id !== 'daylight')
          .map(({ light, scan, shiftDeltaE }) => (
            <ListRow
              key={light.id}
              title={light.name}
              subtitle={scan ? describeDeltaE(scan.deltaE) : describeShift(shiftDeltaE)}
              value={formatDeltaE(scan?.deltaE ?? shiftDeltaE)}
            />
          ))}
      </RowGroup>
    </>
  );
}
