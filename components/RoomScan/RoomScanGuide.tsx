import type { ReactNode } from 'react';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { RoomScanIllustration } from '@/components/RoomScan/RoomScanIllustration';

export function RoomScanGuide(): ReactNode {
  return (
    <>
      <Card>
        <RoomScanIllustration />
      </Card>
      <SectionHeader title="Walk once around the room" />
      <RowGroup>
        <ListRow
          icon="bulb-outline"
          title="Turn on the lights"
          subtitle="Close the doors and open the curtains."
        />
        <ListRow
          icon="walk-outline"
          title="Move slowly along each wall"
          subtitle="Tilt the phone from floor to ceiling."
        />
        <ListRow
          icon="checkmark"
          title="Tap Done and check the sizes"
          subtitle="Doors and windows are taken out for you."
        />
      </RowGroup>
      <Notice
        icon="lock-closed-outline"
        message="Only the sizes are saved, and only on this phone."
      />
    </>
  );
}
