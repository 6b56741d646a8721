import type { ReactNode } from 'react';
import { FigurePair } from '@/components/Paint/FigurePair';
import { PaintRow } from '@/components/Paint/PaintRow';
import { openColorScreen } from '@/hooks/open-color-screen';
import type { ColorMatch } from '@/types/catalog.types';
import { describeDeltaE, formatDeltaE } from '@/utils/color/describe-delta-e';

interface MatchRowProps {
  readonly match: ColorMatch;
  /** The scan that was matched, whose label follows the paint to the order form. */
  readonly scanId?: string;
}

export function MatchRow({ match: { color, deltaE }, scanId }: MatchRowProps): ReactNode {
  return (
    <PaintRow
      color={color}
      note={describeDeltaE(deltaE)}
      trailing={<FigurePair figure={formatDeltaE(deltaE)} caption={`LRV ${color.lrv}`} />}
      onPress={() => openColorScreen(color.id, scanId)}
    />
  );
}
