import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { PlusBadge } from '@/components/Plus/PlusBadge';
import { ReminderSheet } from '@/components/Reminders/ReminderSheet';
import { usePlusFeatures } from '@/hooks/plus/usePlusFeatures';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import type { PlusFeature } from '@/types/billing.types';

interface PlusToolRowProps extends ListRowProps {
  readonly feature: PlusFeature;
  readonly href: Href;
}

function PlusToolRow({ feature, href, ...rowProps }: PlusToolRowProps): ReactNode {
  const { hasPlus, runWithPlus } = usePlusGate();
  return (
    <ListRow
      {...rowProps}
      trailing={<PlusBadge />}
      hasChevron={hasPlus}
      onPress={() => runWithPlus(feature, () => router.navigate(href))}
    />
  );
}

interface PaintToolsProps {
  readonly colorId: string;
  readonly scanId?: string;
}

/** A section, header included, with the tools for one paint. */
export function PaintTools({ colorId, scanId }: PaintToolsProps): ReactNode {
  const plusFeatures = usePlusFeatures();
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  return (
    <>
      <SectionHeader title="Explore this paint" />
      <RowGroup>
        <PlusToolRow
          feature="harmony"
          href={{ pathname: '/harmony/[colorId]', params: { colorId } }}
          icon="color-filter-outline"
          title="Harmony"
          subtitle="Paints that go with it"
        />
        <PlusToolRow
          feature="light-preview"
          href={{ pathname: '/light-preview/[colorId]', params: { colorId, scanId } }}
          icon="bulb-outline"
          title="Light preview"
          subtitle="Bulb, daylight and LED"
        />
        <PlusToolRow
          feature="wall-preview"
          href={{ pathname: '/wall-preview', params: { colorId } }}
          icon="eye-outline"
          title={plusFeatures['wall-preview'].name}
          subtitle="See it in your room"
        />
        <ListRow
          icon="alarm-outline"
          title="Touch-up reminder"
          subtitle="Reorder before the can dries out"
          onPress={() => setIsReminderOpen(true)}
        />
      </RowGroup>
      {isReminderOpen && (
        <ReminderSheet colorId={colorId} onClose={() => setIsReminderOpen(false)} />
      )}
    </>
  );
}
