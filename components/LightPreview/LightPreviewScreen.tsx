import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { LightColumn } from '@/components/LightPreview/LightColumn';
import { LightFigures } from '@/components/LightPreview/LightFigures';
import { MetamerismNotice } from '@/components/LightPreview/MetamerismNotice';
import { Divider } from '@/components/List/Divider';
import { PaintActions } from '@/components/Paint/PaintActions';
import { PaintRow } from '@/components/Paint/PaintRow';
import { ScanBadges } from '@/components/Result/ScanBadges';
import { openColorScreen } from '@/hooks/open-color-screen';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecord } from '@/hooks/useRecord';
import { scanStore } from '@/store/scan-store';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { createLightPreview } from '@/utils/light-preview/create-light-preview';

interface LightPreviewScreenProps {
  readonly colorId: string;
  /** A scan that no longer exists is left out. */
  readonly scanId?: string;
}

export function LightPreviewScreen({ colorId, scanId }: LightPreviewScreenProps): ReactNode {
  const color = findColorById(useCatalog(), colorId);
  const scan = useRecord(scanStore, scanId);
  if (!color) return <MissingScreen subject="paint" />;

  const preview = createLightPreview(color.lab, scan?.lab);
  return (
    <DetailScreen
      title="Light preview"
      footer={<PaintActions colorId={color.id} scanId={scan?.id} />}
    >
      <ScreenScrollView>
        {scan && <ScanBadges scan={scan} />}
        <Card>
          <View style={styles.columns}>
            {preview.appearances.map((appearance) => (
              <LightColumn key={appearance.light.id} {...appearance} />
            ))}
          </View>
          <Divider />
          <PaintRow color={color} onPress={() => openColorScreen(color.id)} />
        </Card>
        <MetamerismNotice preview={preview} />
        <LightFigures appearances={preview.appearances} />
        <Notice message="These are estimates from screen colors. The real result depends on the paint’s pigments and your bulbs." />
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});
