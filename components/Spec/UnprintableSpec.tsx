import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { MAX_SPEC_ENTRY_COUNT } from '@/utils/spec/check-spec-size';

const STATE_BY_STATUS = {
  empty: {
    icon: 'document-text-outline',
    title: 'Nothing to print yet',
    message: 'Add a palette with at least one color, or a room, to this project.',
  },
  'too-large': {
    icon: 'documents-outline',
    title: 'Too much for one PDF',
    message: `A PDF holds up to ${MAX_SPEC_ENTRY_COUNT.toLocaleString('en-US')} paints and rooms. Move some to another project.`,
  },
} as const;

interface UnprintableSpecProps {
  readonly projectId: string;
  readonly status: keyof typeof STATE_BY_STATUS;
}

export function UnprintableSpec({ projectId, status }: UnprintableSpecProps): ReactNode {
  const returnToProject = (): void =>
    router.dismissTo({ pathname: '/project/[projectId]', params: { projectId } });
  return (
    <DetailScreen title="Export spec">
      <ScreenScrollView>
        <EmptyState {...STATE_BY_STATUS[status]}>
          <Button label="Go to the project" onPress={returnToProject} />
        </EmptyState>
      </ScreenScrollView>
    </DetailScreen>
  );
}
