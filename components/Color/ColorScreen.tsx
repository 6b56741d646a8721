import type { ReactNode } from 'react';
import { Card } from '@/components/Card/Card';
import { Deferred } from '@/components/Layout/Deferred';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { CrossReferenceList } from '@/components/Paint/CrossReferenceList';
import { MatchList } from '@/components/Paint/MatchList';
import { PaintActions } from '@/components/Paint/PaintActions';
import { PaintDetails } from '@/components/Paint/PaintDetails';
import { PaintTools } from '@/components/Paint/PaintTools';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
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
        <Card>
          <PaletteStrip hexes={[color.hex]} height={180} />
          <PaintDetails color={color} stat={{ value: color.hex, label: 'Screen color' }} />
        </Card>
        <SwatchNotice />
        <PaintTools colorId={colorId} scanId={scanId} />
        <Deferred>
          <SectionHeader title="Closest in other brands" />
          <MatchList matches={findNearestInOtherBrands(catalog, color)} />
          <CrossReferenceList color={color} />
        </Deferred>
      </ScreenScrollView>
    </DetailScreen>
  );
}
