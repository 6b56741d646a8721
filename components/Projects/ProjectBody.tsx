import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList } from '@/components/Layout/ScreenList';
import { RowGroup } from '@/components/List/RowGroup';
import { SavedPaletteCard } from '@/components/Palettes/SavedPaletteCard';
import { MemberSection } from '@/components/Projects/MemberSection';
import { ProjectSummary } from '@/components/Projects/ProjectSummary';
import { RoomRow } from '@/components/Rooms/RoomRow';
import { SPACING } from '@/constants/design';
import type { Palette } from '@/types/palette.types';
import type { Project } from '@/types/project.types';
import type { Room } from '@/types/room.types';

interface ProjectBodyProps {
  readonly project: Project;
  readonly palettes: readonly Palette[];
  readonly rooms: readonly Room[];
  readonly onEdit: (section: 'details' | 'palettes' | 'rooms') => void;
}

export function ProjectBody({ project, palettes, rooms, onEdit }: ProjectBodyProps): ReactNode {
  return (
    <ScreenList
      data={palettes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SavedPaletteCard palette={item} isProjectHidden />}
      ListHeaderComponent={
        <View style={styles.section}>
          <ProjectSummary project={project} onEdit={() => onEdit('details')} />
          <MemberSection
            kind="palettes"
            isEmpty={palettes.length === 0}
            onEdit={() => onEdit('palettes')}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.section}>
          <MemberSection kind="rooms" isEmpty={rooms.length === 0} onEdit={() => onEdit('rooms')} />
          {rooms.length > 0 && (
            <RowGroup>
              {rooms.map((room) => (
                <RoomRow key={room.id} room={room} />
              ))}
            </RowGroup>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
