import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import type { IconName } from '@/components/Icon/Icon';
import { IconCircle } from '@/components/Icon/IconCircle';
import { AppText } from '@/components/Text/AppText';
import { PerspectiveRoom } from '@/components/WallPreview/PerspectiveRoom';
import { COLORS, SPACING } from '@/constants/design';
import type { PaintMaterial } from '@/types/wall-preview.types';

interface PreviewIntroProps extends PropsWithChildren {
  readonly material: PaintMaterial;
  readonly title: string;
  readonly message: string;
  /** Marks the state as a problem. */
  readonly icon?: IconName;
}

/** Shows the paint in a drawn room until the user's own is available. `children` are the buttons. */
export function PreviewIntro({
  material,
  title,
  message,
  icon,
  children,
}: PreviewIntroProps): ReactNode {
  return (
    <>
      <Card style={styles.picture}>
        <PerspectiveRoom material={material} />
        {icon && (
          <View style={styles.scrim}>
            <IconCircle icon={icon} size={68} tone="warning" />
          </View>
        )}
      </Card>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color={COLORS.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 110 },
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.scrim,
  },
  text: { alignSelf: 'center', maxWidth: 300, gap: SPACING.xs },
});
