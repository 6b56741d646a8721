import type { ReactNode } from 'react';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';
import { useDepthScannerState } from '@/dev/fakeDepthScanner';

const { setState } = useDepthScannerState;

export function DepthScannerControls(): ReactNode {
  const { outcome } = useDepthScannerState();
  return (
    <ControlSection title="Depth sensor">
      <ChoiceControl
        label="Room scan"
        options={{
          Succeeds: 'captured',
          Cancelled: 'cancelled',
          'No sensor': 'unsupported',
          'Camera denied': 'camera-denied',
          'Finds no walls': 'no-walls',
          'Loses tracking': 'tracking-lost',
          'Room too large': 'too-large',
          Overheats: 'too-hot',
        }}
        value={outcome}
        onChange={(value) => setState({ outcome: value })}
      />
    </ControlSection>
  );
}
