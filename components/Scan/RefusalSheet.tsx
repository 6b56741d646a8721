import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { LIGHT_LABELS } from '@/components/Scan/light-labels';
import { LightScale } from '@/components/Scan/LightScale';
import { PromptSheet } from '@/components/Scan/PromptSheet';
import { SPACING } from '@/constants/design';
import { useCaptureScan } from '@/hooks/scan/useCaptureScan';
import { useScanDistance } from '@/hooks/scan/useScanDistance';
import {
  discardCalibration,
  dismissPrompt,
  startCalibration,
  useScanSessionStore,
} from '@/store/scan-session-store';
import type { LightRefusal } from '@/types/scan.types';

const REFUSAL_TEXT = {
  warm: {
    title: 'This light is too warm',
    message: 'Lamp light makes paint look more yellow than it is, so the match would be wrong.',
  },
  dim: {
    title: 'This light is too dim',
    message:
      'In low light paint looks darker and grayer than it is. Open the curtains or try a brighter part of the wall.',
  },
  shadow: {
    title: 'There’s a shadow here',
    message: 'Part of the square is darker than the rest. Step aside or try an evenly lit spot.',
  },
} as const;

export function RefusalSheet({ refusal }: { readonly refusal: LightRefusal }): ReactNode {
  const { calibration, hasTorch } = useScanSessionStore();
  const { captureScan, continueScan } = useCaptureScan();
  const distance = useScanDistance();
  const { lightState, nextOutcome: ambientOutcome } = refusal;

  const moveToBetterLight = (): void => {
    discardCalibration();
    dismissPrompt();
  };

  return (
    <PromptSheet icon={LIGHT_LABELS[lightState].icon} {...REFUSAL_TEXT[lightState]}>
      <LightScale refusal={refusal} />
      {!calibration && (
        <Notice
          icon="contrast"
          tone="neutral"
          message="White paper makes any scan far more accurate."
          action={{ label: 'Calibrate', onPress: startCalibration }}
        />
      )}
      {hasTorch && (
        <Notice
          icon="phone-portrait-outline"
          message={`Flash from ${distance} away, tilted a little.`}
        />
      )}
      <View style={styles.actions}>
        {hasTorch && (
          <Button label="Verify with flash" icon="flash" onPress={() => captureScan('flash')} />
        )}
        <Button
          label="Move to better light"
          icon="sunny-outline"
          variant={hasTorch ? 'secondary' : 'primary'}
          onPress={moveToBetterLight}
        />
        {ambientOutcome && (
          <Button
            label="Use ambient estimate"
            variant="plain"
            onPress={() => continueScan(refusal)}
          />
        )}
      </View>
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
