import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { CircleButton } from '@/components/Button/CircleButton';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { Deferred } from '@/components/Layout/Deferred';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { CrossReferenceList } from '@/components/Paint/CrossReferenceList';
import { PaintActions } from '@/components/Paint/PaintActions';
import { PaintTools } from '@/components/Paint/PaintTools';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { ClosestPaints } from '@/components/Result/ClosestPaints';
import { MatchSummary } from '@/components/Result/MatchSummary';
import { ReadingQualityRow } from '@/components/Result/ReadingQualityRow';
import { ShareCardSheet } from '@/components/Result/ShareCardSheet';
import { startRetake } from '@/hooks/scan/start-retake';
import { useBestMatch } from '@/hooks/scan/useBestMatch';
import type { Scan } from '@/types/scan.types';
import { hasFreeRetake } from '@/utils/scan/has-free-retake';

export function ScanResult({ scan }: { readonly scan: Scan }): ReactNode {
  const match = useBestMatch(scan);
  const [isShareOpen, setIsShareOpen] = useState(false);
  const canRetake = hasFreeRetake(scan);
  const paintActions = (
    <PaintActions colorId={match.color.id} scanId={scan.id} isSecondary={canRetake} />
  );

  return (
    <DetailScreen
      title={scan.isCalibrated ? 'Your match' : 'Rough match'}
      action={
        <CircleButton
          icon="share-outline"
          label="Share card"
          onPress={() => setIsShareOpen(true)}
        />
      }
      footer={
        canRetake ? (
          <Button
            label="Retake with white paper"
            icon="contrast"
            onPress={() => startRetake(scan.id)}
          />
        ) : (
          paintActions
        )
      }
    >
      <ScreenScrollView>
        <Card>
          <MatchSummary scan={scan} match={match}>
            <ReadingQualityRow scan={scan} />
          </MatchSummary>
        </Card>
        {scan.method === 'ambient' && (
          <Notice
            tone="warning"
            icon="warning-outline"
            message={`This is only an estimate, because the light was too ${scan.lightState}. The real color may differ.`}
          />
        )}
        <SwatchNotice />
        {canRetake && paintActions}
        <Deferred>
          <ClosestPaints scan={scan} />
          <CrossReferenceList color={match.color} />
          <PaintTools colorId={match.color.id} scanId={scan.id} />
        </Deferred>
      </ScreenScrollView>
      {isShareOpen && (
        <ShareCardSheet scan={scan} match={match} onClose={() => setIsShareOpen(false)} />
      )}
    </DetailScreen>
  );
}
