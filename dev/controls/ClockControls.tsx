import type { ReactNode } from 'react';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';
import { useDeviceSettings } from '@/dev/device-settings';

const { setState } = useDeviceSettings;

export function ClockControls(): ReactNode {
  const { clockOffsetDays } = useDeviceSettings();
  return (
    <ControlSection title="Clock">
      <ChoiceControl
        label="Date"
        options={{ '30 days ago': -30, Today: 0, Tomorrow: 1, 'In 6 days': 6, 'In 8 days': 8 }}
        value={clockOffsetDays}
        onChange={(value) => setState({ clockOffsetDays: value })}
      />
    </ControlSection>
  );
}
