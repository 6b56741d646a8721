import { useRef, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';
import { presentOverlay } from '@/dev/overlays/SystemOverlay';
import type { Paper, PrintDocument, Printer } from '@/types/document.types';

const PIXELS_PER_POINT = 96 / 72;

/** A page cannot create a PDF itself, so this shows the document and offers the print dialog. */
export const fakePrinter: Printer = {
  sharePdf: (document) =>
    presentOverlay<void>((close) => <PrintPreview {...document} onClose={close} />),
};

interface PrintPreviewProps extends PrintDocument {
  readonly onClose: () => void;
}

function PrintPreview({ fileName, html, paper, onClose }: PrintPreviewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <Card isPadded style={{ flex: 1 }}>
      <AppText variant="captionStrong">{fileName}</AppText>
      <iframe
        ref={frameRef}
        title="Print preview"
        sandbox="allow-same-origin allow-modals"
        srcDoc={html}
        onLoad={(event) => scalePageToFrame(event.currentTarget, paper)}
        style={{ flex: 1, border: `1px solid ${COLORS.border}` }}
      />
      <Button
        label="Print or save as PDF"
        onPress={() => frameRef.current?.contentWindow?.print()}
      />
      <Button label="Close preview" variant="secondary" onPress={onClose} />
    </Card>
  );
}

function scalePageToFrame(frame: HTMLIFrameElement, { widthPt, marginPt }: Paper): void {
  const zoom = frame.clientWidth / (widthPt * PIXELS_PER_POINT);
  frame.contentDocument?.head.insertAdjacentHTML(
    'beforeend',
    `<style media="screen">body { zoom: ${zoom}; padding: ${marginPt}pt; }</style>`,
  );
}
