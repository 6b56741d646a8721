import type { ReactNode } from 'react';
import { TextButton } from '@/components/Button/TextButton';
import { Card } from '@/components/Card/Card';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';

const SECTIONS = {
  palettes: {
    title: 'Palettes',
    icon: 'color-palette-outline',
    purpose: 'The paints chosen for this project',
  },
  rooms: { title: 'Rooms', icon: 'cube-outline', purpose: 'How much paint each one needs' },
} as const;

interface MemberSectionProps {
  readonly kind: keyof typeof SECTIONS;
  readonly isEmpty: boolean;
  readonly onEdit: () => void;
}

/** The header above a project's palettes or rooms, with the empty state if there are none. */
export function MemberSection({ kind, isEmpty, onEdit }: MemberSectionProps): ReactNode {
  const { title, icon, purpose } = SECTIONS[kind];
  return (
    <>
      <SectionHeader title={title}>
        {!isEmpty && (
          <TextButton
            label="Add or remove"
            accessibilityLabel={`Add or remove ${kind}`}
            onPress={onEdit}
          />
        )}
      </SectionHeader>
      {isEmpty && (
        <Card>
          <ListRow icon={icon} title={`Add ${kind}`} subtitle={purpose} onPress={onEdit} />
        </Card>
      )}
    </>
  );
}
