import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';
import { useDeviceSettings } from '@/dev/device-settings';

const { setState } = useDeviceSettings;

function resetInstall(): void {
  localStorage.clear();
  location.assign('/');
}

export function StorageControls(): ReactNode {
  const { storageFault } = useDeviceSettings();
  return (
    <ControlSection title="Device storage">
      <ChoiceControl
        label="Storage"
        options={{ Working: 'none', 'Writes fail': 'write', 'Reads fail': 'read' }}
        value={storageFault}
        onChange={(value) => setState({ storageFault: value })}
      />
      <Button label="Reset to a fresh install" variant="destructive" onPress={resetInstall} />
    </ControlSection>
  );
}
