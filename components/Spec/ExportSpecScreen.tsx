import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { SpecForm } from '@/components/Spec/SpecForm';
import { UnprintableSpec } from '@/components/Spec/UnprintableSpec';
import { useSpecContent } from '@/hooks/spec/useSpecContent';
import { checkSpecSize } from '@/utils/spec/check-spec-size';

export function ExportSpecScreen({ projectId }: { readonly projectId: string }): ReactNode {
  const content = useSpecContent(projectId);
  if (!content) return <MissingScreen subject="project" />;
  const status = checkSpecSize(content);
  if (status !== 'printable') return <UnprintableSpec projectId={projectId} status={status} />;
  return <SpecForm content={content} />;
}
