import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScanScreen } from '@/components/Scan/ScanScreen';
import { useServices } from '@/hooks/useServices';
import { createScanServices } from '@/test/create-scan-services';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ top: 47, bottom: 34 }),
}));
jest.mock('@/components/Icon/Icon');
jest.mock('@/hooks/useServices');
jest.mock('@/utils/catalog/load-bundled-catalog');

async function renderScanScreen() {
  jest.clearAllMocks();
  const idleCallbacks: (() => void)[] = [];
  Object.assign(globalThis, {
    requestIdleCallback: (callback: () => void) => idleCallbacks.push(callback),
    cancelIdleCallback: jest.fn(),
  });
  const { services } = await createScanServices({ light: 'dim' });
  jest.mocked(useServices).mockReturnValue(services);
  render(<ScanScreen />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  await screen.findByText('Dim', {}, { timeout: 30_000 });
  return { idleCallbacks };
}

it('draws before it parses the catalog, which it does when idle', async () => {
  const { idleCallbacks } = await renderScanScreen();
  expect(loadBundledCatalog).not.toHaveBeenCalled();

  idleCallbacks[0]();

  expect(loadBundledCatalog).toHaveBeenCalledTimes(1);
});

it('announces the light state and its coaching to screen readers', async () => {
  await renderScanScreen();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Dim. Add light, or capture to use flash.',
  );
});
