import { act, renderHook } from '@testing-library/react-native';
import type { SimulatedScene } from '@/dev/camera/simulate-frame';
import { readPlusAccess } from '@/hooks/plus/read-plus-access';
import { useCalibrateCard } from '@/hooks/scan/useCalibrateCard';
import { useCaptureScan } from '@/hooks/scan/useCaptureScan';
import { useServices } from '@/hooks/useServices';
import { createScanServices } from '@/test/create-scan-services';

/** The calling test file must mock `expo-router`, `useServices` and `read-plus-access`. */
export async function renderScanFlow(overrides: Partial<SimulatedScene> = {}) {
  jest.clearAllMocks();
  const { services, ...fakes } = await createScanServices(overrides);
  jest.mocked(useServices).mockReturnValue(services);
  jest.mocked(readPlusAccess).mockReturnValue('locked');
  const { result } = renderHook(() => ({ ...useCaptureScan(), calibrateCard: useCalibrateCard() }));

  return {
    ...fakes,
    actions: result.current,
    captureScan: (method: 'standard' | 'flash') => act(() => result.current.captureScan(method)),
    async calibrateCard(paper: SimulatedScene['paper'] = 'full') {
      fakes.scene.paper = paper;
      await act(() => result.current.calibrateCard());
      fakes.scene.paper = 'none';
    },
  };
}
