import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { CoachingSheet } from '@/components/Scan/CoachingSheet';
import { PromptSheet } from '@/components/Scan/PromptSheet';
import { RefusalSheet } from '@/components/Scan/RefusalSheet';
import { useCaptureScan } from '@/hooks/scan/useCaptureScan';
import { dismissPrompt, startCalibration, useScanSessionStore } from '@/store/scan-session-store';

/** The sheet for the session's open prompt, if it has one. */
export function ScanPrompts(): ReactNode {
  const prompt = useScanSessionStore((session) => session.prompt);
  const { continueScan } = useCaptureScan();
  if (!prompt) return null;

  switch (prompt.status) {
    case 'light-refused':
      return <RefusalSheet refusal={prompt} />;
    case 'needs-coaching':
      return <CoachingSheet reason={prompt.reason} />;
    case 'uncalibrated':
      return (
        <PromptSheet
          icon="contrast"
          tone="accent"
          title="Start with white paper"
          message="A sheet of printer paper shows the camera what white looks like in this light. Without it you get only a rough match, which can be several shades off."
        >
          <Button label="Calibrate" icon="contrast" onPress={startCalibration} />
          <Button
            label="Scan without it"
            variant="secondary"
            onPress={() => continueScan(prompt)}
          />
        </PromptSheet>
      );
    case 'light-uncertain':
      return (
        <PromptSheet
          icon="partly-sunny"
          title="Did the light change?"
          message="It looks different from when you read the paper, which would make the match wrong. A very dark or vivid color can also cause this."
        >
          <Button label="Calibrate" icon="contrast" onPress={startCalibration} />
          <Button
            label="The light is the same"
            variant="secondary"
            onPress={() => continueScan(prompt)}
          />
        </PromptSheet>
      );
    case 'resembles-card':
      return (
        <PromptSheet
          icon="document"
          title="Is the paper still there?"
          message="This looks just like the paper you calibrated with. Slide it away and capture again, or continue if your wall really is this white."
        >
          <Button label="I’ll slide it away" onPress={dismissPrompt} />
          <Button
            label="My wall is this white"
            variant="secondary"
            onPress={() => continueScan(prompt)}
          />
        </PromptSheet>
      );
  }
}
