import type { ReactNode } from 'react';
import { ColorCard } from '@/components/Color/ColorCard';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { CrossReferenceList } from '@/components/Paint/CrossReferenceList';
import { MatchRow } from '@/components/Paint/MatchRow';
import { PaintActions } from '@/components/Paint/PaintActions';
import { PaintTools } from '@/components/Paint/PaintTools';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { useCatalog } from '@/hooks/useCatalog';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { findNearestInOtherBrands } from '@/utils/catalog/find-nearest-in-other-brands';

interface ColorScreenProps {
  readonly colorId: string;
  readonly scanId?: string;
}

export function ColorScreen({ colorId, scanId }: ColorScreenProps): ReactNode {
  const catalog = useCatalog();
  const color = findColorById(catalog, colorId);
  if (!color) return <MissingScreen subject="paint" />;

  return (
    <DetailScreen title={color.brand} footer={<PaintActions colorId={colorId} scanId={scanId} />}>
      <ScreenScrollView>
        <ColorCard color={color} />
        <SwatchNotice />
        <PaintTools colorId={colorId} scanId={scanId} />
        <SectionHeader title="Closest in other brands" />
        <RowGroup>
          {findNearestInOtherBrands(catalog, color).map((match) => (
            <MatchRow key={match.color.id} match={match} />
          ))}
        </RowGroup>
        <CrossReferenceList color={color} />
      </ScreenScrollView>
    </DetailScreen>
  );
}
