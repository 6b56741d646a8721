import type { ReactNode } from 'react';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';
import { useWallArState } from '@/dev/fakeWallAr';

const OUTCOME_BY_LABEL = {
  'Finds walls': 'finds-walls',
  'Finds no wall': 'no-walls',
  Fails: 'fails',
  Unsupported: 'unsupported',
} as const;

const { setState } = useWallArState;

export function WallArControls(): ReactNode {
  const value = useWallArState((state) => state.outcome);
  return (
    <ControlSection title="Wall preview">
      <ChoiceControl
        label="AR session"
        options={OUTCOME_BY_LABEL}
        value={value}
        onChange={(outcome) => setState({ outcome })}
      />
    </ControlSection>
  );
}
