import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import type { LightAppearance, PreviewLight } from '@/types/light-preview.types';
import { chooseTextColor } from '@/utils/color/choose-text-color';

const LIGHT_ICONS: Record<PreviewLight['id'], IconName> = {
  'warm-bulb': 'bulb-outline',
  daylight: 'sunny-outline',
  'cool-led': 'snow-outline',
};

function LitSwatch({ hex, label }: { readonly hex: string; readonly label?: string }): ReactNode {
  return (
    <View style={[styles.swatch, { backgroundColor: hex }]}>
      {!!label && (
        <AppText variant="captionStrong" color={chooseTextColor(hex)} isCentered>
          {label}
        </AppText>
      )}
    </View>
  );
}

/** The paint under one light, touching the scan if there is one. */
export function LightColumn({ light, paintHex, scan }: LightAppearance): ReactNode {
  return (
    <View accessible style={styles.column}>
      <View accessibilityIgnoresInvertColors style={styles.swatches}>
        {scan && <LitSwatch hex={scan.hex} label="Your scan" />}
        <LitSwatch hex={paintHex} label={scan && 'Paint'} />
      </View>
      <View style={styles.caption}>
        <Icon name={LIGHT_ICONS[light.id]} />
        <AppText variant="captionStrong" isCentered>
          {light.name}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>{`${light.kelvin} K`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  swatches: {
    height: 210,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.border,
  },
  swatch: { flex: 1, padding: 10 },
  caption: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: 10 },
});
