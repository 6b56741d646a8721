import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Icon } from '@/components/Icon/Icon';
import { ListRow } from '@/components/List/ListRow';
import { PaletteThumbnail } from '@/components/Palettes/PaletteThumbnail';
import { ClientLogo } from '@/components/Projects/ClientLogo';
import { COLORS, SPACING } from '@/constants/design';
import { openProjectScreen } from '@/hooks/projects/open-project-screen';
import type { Palette } from '@/types/palette.types';
import type { Project } from '@/types/project.types';
import { formatProjectContents } from '@/utils/projects/format-project-contents';

const MAX_PREVIEW_COUNT = 3;

interface ProjectCardProps {
  readonly project: Project;
  readonly palettes: readonly Palette[];
  readonly roomCount: number;
}

export function ProjectCard({ project, palettes, roomCount }: ProjectCardProps): ReactNode {
  const contents = formatProjectContents(palettes.length, roomCount);
  const previews = palettes
    .filter(({ colorIds }) => colorIds.length > 0)
    .slice(0, MAX_PREVIEW_COUNT);
  return (
    <Touchable onPress={() => openProjectScreen(project.id)}>
      <Card style={styles.card}>
        <ListRow
          leading={
            <View aria-hidden>
              <ClientLogo fileName={project.clientLogoUri} size={44}>
                <Icon name="folder-outline" color={COLORS.accent} />
              </ClientLogo>
            </View>
          }
          title={project.name}
          titleVariant="headline"
          subtitle={project.clientName ? `For ${project.clientName}\n${contents}` : contents}
          hasChevron
        />
        {previews.length > 0 && (
          <View style={styles.previews}>
            {previews.map(({ id, colorIds }) => (
              <PaletteThumbnail key={id} colorIds={colorIds} style={styles.preview} />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  previews: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: 2,
    paddingHorizontal: 14,
    paddingBottom: 10,
  },
  preview: { flex: 1, height: 64 },
});
