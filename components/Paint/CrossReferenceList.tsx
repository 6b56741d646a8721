import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { FigurePair } from '@/components/Paint/FigurePair';
import { Swatch } from '@/components/Paint/Swatch';
import { useCatalog } from '@/hooks/useCatalog';
import type { CatalogColor } from '@/types/catalog.types';
import { findCrossReferences } from '@/utils/catalog/find-cross-references';
import { describeDeltaE, formatDeltaE } from '@/utils/color/describe-delta-e';

/** A section, header included, with the Pantone, RAL and NCS codes nearest to `color`. */
export function CrossReferenceList({ color }: { readonly color: CatalogColor }): ReactNode {
  const references = findCrossReferences(useCatalog(), color);
  return (
    <>
      <SectionHeader title="Nearest color codes" />
      <RowGroup>
        {references.map(({ system, code, hex, deltaE }) => (
          <ListRow
            key={system}
            leading={<Swatch hex={hex} size={44} />}
            title={code}
            subtitle={deltaE === null ? `${system} · Approximate` : system}
            trailing={
              deltaE !== null && (
                <FigurePair figure={formatDeltaE(deltaE)} caption={describeDeltaE(deltaE)} />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
