import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { PLUS_FEATURES } from '@/constants/plus-features';
import type { PlusFeature } from '@/types/billing.types';

export function FeatureList({
  firstFeature = 'scans',
}: {
  readonly firstFeature?: PlusFeature;
}): ReactNode {
  const features = new Set([PLUS_FEATURES[firstFeature], ...Object.values(PLUS_FEATURES)]);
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
