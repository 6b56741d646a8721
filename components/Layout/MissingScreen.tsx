import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { useNavigateBack } from '@/hooks/useNavigateBack';

/** For a link to something that does not exist. `subject` is a lower-case noun, such as "palette". */
export function MissingScreen({ subject }: { readonly subject: string }): ReactNode {
  const navigateBack = useNavigateBack();
  return (
    <DetailScreen title="Not found">
      <EmptyState
        icon="help"
        title={`We can’t find this ${subject}`}
        message="It may have been removed, or the link may be out of date."
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    </DetailScreen>
  );
}
