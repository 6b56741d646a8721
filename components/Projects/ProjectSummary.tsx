import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Icon } from '@/components/Icon/Icon';
import { ClientLogo } from '@/components/Projects/ClientLogo';
import { MenuSheet } from '@/components/Sheet/MenuSheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, SPACING } from '@/constants/design';
import { useLogoEditor } from '@/hooks/projects/useLogoEditor';
import type { Project } from '@/types/project.types';

/** A longer name is set smaller, so that it does not fill a narrow screen. */
const MAX_TITLE_LENGTH = 24;

interface ProjectSummaryProps {
  readonly project: Project;
  readonly onEdit: () => void;
}

/** The project's name, client and logo. A tap on each changes it. */
export function ProjectSummary({ project, onEdit }: ProjectSummaryProps): ReactNode {
  const { name, clientName, clientLogoUri } = project;
  const { isBusy, chooseLogo, removeLogo } = useLogoEditor(project.id);
  const [isLogoMenuOpen, setIsLogoMenuOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={clientLogoUri ? 'Change logo' : 'Add logo'}
        aria-busy={isBusy}
        onPress={() => (clientLogoUri ? setIsLogoMenuOpen(true) : chooseLogo())}
      >
        <ClientLogo fileName={isBusy ? undefined : clientLogoUri} size={72}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={COLORS.accent} />
          ) : (
            <Icon name="image-outline" size={22} color={COLORS.accent} />
          )}
          <AppText
            variant="tab"
            color={COLORS.accent}
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            style={styles.logoLabel}
          >
            Add logo
          </AppText>
        </ClientLogo>
      </Touchable>
      <Touchable
        accessibilityHint="Edits the name and client"
        onPress={onEdit}
        style={styles.details}
      >
        <View style={styles.text}>
          <AppText variant={name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}>{name}</AppText>
          <AppText
            variant={clientName ? 'body' : 'bodyStrong'}
            color={clientName ? COLORS.textSecondary : COLORS.accent}
          >
            {clientName ? `For ${clientName}` : 'Add a client'}
          </AppText>
        </View>
        <Icon name="create-outline" color={COLORS.textSecondary} />
      </Touchable>
      {isLogoMenuOpen && (
        <MenuSheet
          title="Client logo"
          items={[
            { icon: 'image-outline', title: 'Replace logo', onPress: chooseLogo },
            {
              icon: 'trash-outline',
              title: 'Remove logo',
              isDestructive: true,
              onPress: removeLogo,
            },
          ]}
          onClose={() => setIsLogoMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, padding: 14 },
  logoLabel: { marginTop: 2 },
  details: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
