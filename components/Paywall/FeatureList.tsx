import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { usePlusFeatures } from '@/hooks/plus/usePlusFeatures';
import type { PlusFeature } from '@/types/billing.types';

export function FeatureList({
  firstFeature = 'scans',
}: {
  readonly firstFeature?: PlusFeature;
}): ReactNode {
  const plusFeatures = usePlusFeatures();
  const features = new Set([plusFeatures[firstFeature], ...Object.values(plusFeatures)]);
  return (
    <>
      <SectionHeader title="What you get" />
      <RowGroup>
        {[...features].map(({ icon, name, description }) => (
          <ListRow key={name} icon={icon} title={name} subtitle={description} />
        ))}
      </RowGroup>
    </>
  );
}
