import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button/Button';
import { Badge } from '@/components/Chip/Badge';
import { FormTextField } from '@/components/Form/FormTextField';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { PagePreview } from '@/components/Spec/PagePreview';
import { SpecContents } from '@/components/Spec/SpecContents';
import { shareSpec } from '@/hooks/spec/share-spec';
import { useStudioForm } from '@/hooks/spec/useStudioForm';
import { useAction } from '@/hooks/useAction';
import { useCatalog } from '@/hooks/useCatalog';
import { useServices } from '@/hooks/useServices';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { SpecContent } from '@/types/spec.types';
import { selectPaper } from '@/utils/spec/select-paper';

export function SpecForm({ content }: { readonly content: SpecContent }): ReactNode {
  const services = useServices();
  const catalog = useCatalog();
  const unitSystem = useUnitSystem();
  const { control, handleSubmit } = useStudioForm();
  const typedStudioName = useWatch({ control, name: 'studioName' });
  const { isRunning, runAction } = useAction();
  const paper = selectPaper(services.deviceInfo.regionCode);

  const sharePdf = handleSubmit(({ studioName }) =>
    runAction(() => shareSpec(services, catalog, { ...content, studioName, unitSystem, paper }), {
      failureMessage: 'We couldn’t create the PDF. Free up some space and try again.',
    }),
  );

  return (
    <DetailScreen
      title="Export spec"
      footer={
        <Button label="Share PDF" icon="share-outline" isLoading={isRunning} onPress={sharePdf} />
      }
    >
      <ScreenScrollView>
        <PagePreview content={content} studioName={typedStudioName.trim()} />
        <FormTextField
          control={control}
          name="studioName"
          label="Studio name"
          placeholder="Your studio or your name"
          hint="Optional. The app’s name is never on the PDF."
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="organizationName"
          enterKeyHint="done"
        />
        <SectionHeader title="In this PDF">
          <Badge label={paper.name} icon="document-outline" tone="neutral" />
        </SectionHeader>
        <SpecContents content={content} />
      </ScreenScrollView>
    </DetailScreen>
  );
}
