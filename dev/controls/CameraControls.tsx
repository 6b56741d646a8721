import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';
import { useCameraSettings, type CameraSettings } from '@/dev/camera/camera-settings';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';

const { setState } = useCameraSettings;

interface SettingControlProps<Name extends keyof CameraSettings> {
  readonly name: Name;
  readonly label: string;
  readonly options: Readonly<Record<string, CameraSettings[Name]>>;
}

function SettingControl<Name extends keyof CameraSettings>({
  name,
  label,
  options,
}: SettingControlProps<Name>): ReactNode {
  const settings = useCameraSettings();
  const changeSetting = (value: CameraSettings[Name]): void => setState({ [name]: value });
  return (
    <ChoiceControl
      label={label}
      options={options}
      value={settings[name]}
      onChange={changeSetting}
    />
  );
}

export function CameraControls(): ReactNode {
  return (
    <ControlSection title="Camera">
      <Notice message="The camera is simulated. Choose a paint and a light here, then tap Calibrate, Read the paper and the shutter. After changing the light, calibrate again." />
      <SettingControl
        name="paintHex"
        label="Paint"
        options={{
          Sage: '#959E8F',
          White: '#EDEAE0',
          Greige: '#D1CBC1',
          Terracotta: '#AC6B53',
          Navy: '#2F3D4C',
          'Paper white': '#EDEDF3',
        }}
      />
      <SettingControl
        name="light"
        label="Light"
        options={{ Daylight: 'daylight', '2700 K bulb': 'bulb', Dim: 'dim', Shadow: 'shadow' }}
      />
      <SettingControl
        name="distanceCm"
        label="Distance"
        options={{ '20 cm': 20, '70 cm': 70, '160 cm': 160 }}
      />
      <SettingControl
        name="surface"
        label="Surface"
        options={{
          Smooth: 'smooth',
          Fabric: 'fabric',
          Plaster: 'plaster',
          Scuffed: 'scuffed',
          Patterned: 'patterned',
        }}
      />
      <SettingControl
        name="paper"
        label="White paper"
        options={{ Automatic: 'automatic', In: 'full', 'Half in': 'half', Away: 'none' }}
      />
      <SettingControl name="isShaky" label="Hand" options={{ Steady: false, Shaky: true }} />
      <SettingControl
        name="permission"
        label="Camera permission"
        options={{ 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' }}
      />
      <SettingControl
        name="promptAnswer"
        label="Camera prompt"
        options={{ Allows: 'granted', Denies: 'denied' }}
      />
      <SettingControl
        name="phone"
        label="Phone"
        options={{
          Complete: 'complete',
          'No torch': 'no-torch',
          'No exposure tags': 'no-exposure-tags',
          'No white balance lock': 'no-white-balance',
          'Torch fails': 'torch-fails',
          'Capture fails': 'capture-fails',
          'Preview fails': 'preview-fails',
        }}
      />
    </ControlSection>
  );
}
