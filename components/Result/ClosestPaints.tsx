import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip/Chip';
import { ChipRow } from '@/components/Chip/ChipRow';
import { Notice } from '@/components/Feedback/Notice';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { MatchList } from '@/components/Paint/MatchList';
import { useCatalog } from '@/hooks/useCatalog';
import type { Scan } from '@/types/scan.types';
import { findNearestColors } from '@/utils/catalog/find-nearest-colors';
import { countTiedMatches } from '@/utils/scan/count-tied-matches';

const MATCH_COUNT = 10;

/** The top matches. A brand chip searches that brand's whole range. */
export function ClosestPaints({ scan }: { readonly scan: Scan }): ReactNode {
  const catalog = useCatalog();
  const [selectedBrand, setSelectedBrand] = useState<string>();
  const matches = findNearestColors(catalog, scan.lab, {
    limit: MATCH_COUNT,
    brand: selectedBrand,
  });
  const tiedCount = countTiedMatches(matches);

  return (
    <>
      <SectionHeader title="Closest paints" />
      <ChipRow>
        <Chip
          label="All brands"
          isSelected={!selectedBrand}
          onPress={() => setSelectedBrand(undefined)}
        />
        {catalog.brands.map((brand) => (
          <Chip
            key={brand}
            label={brand}
            isSelected={brand === selectedBrand}
            onPress={() => setSelectedBrand(brand)}
          />
        ))}
      </ChipRow>
      {tiedCount > 1 && (
        <Notice
          icon="copy-outline"
          message={`The top ${tiedCount} are too close to tell apart by camera.`}
        />
      )}
      <View role="group" aria-label="Closest paints">
        <MatchList matches={matches} scanId={scan.id} />
      </View>
    </>
  );
}
