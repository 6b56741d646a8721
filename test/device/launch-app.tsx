import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AppRoot } from '@/bootstrap/AppRoot';
import { createDeviceServices } from '@/services/create-device-services';
import { useBillingSessionStore } from '@/store/billing-session-store';
import { hydrateStores } from '@/store/hydrate-stores';
import { orderStore } from '@/store/order-store';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { reminderStore } from '@/store/reminder-store';
import { roomStore } from '@/store/room-store';
import { scanStore } from '@/store/scan-store';
import { settingsStore } from '@/store/settings-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createOrder } from '@/test/create-order';
import { createPaletteRecord, createProjectRecord } from '@/test/create-palette';
import { createReminder } from '@/test/create-reminder';
import { createRoom } from '@/test/create-room';
import { createScan } from '@/test/create-scan';

/** The production services without a server, with Plus and one stored record of each type. */
export async function createSeededServices() {
  const storage = createMemoryStorage();
  await hydrateStores(storage);
  await Promise.all([
    settingsStore.updateValue((settings) => ({ ...settings, hasFinishedWalkthrough: true })),
    orderStore.saveRecord(createOrder()),
    paletteStore.saveRecord(createPaletteRecord({ projectId: 'maple' })),
    projectStore.saveRecord(createProjectRecord()),
    reminderStore.saveRecord(createReminder()),
    roomStore.saveRecord(createRoom({ projectId: 'maple' })),
    scanStore.saveRecord(createScan()),
  ]);

  const services = createDeviceServices('');
  return {
    ...services,
    storage,
    billing: {
      ...services.billing,
      getEntitlement: async () => ({ status: 'active', entitlement: { plan: 'lifetime' } }),
    },
    camera: { ...services.camera, getPermission: async () => 'undetermined' },
  };
}

/** Starts the app as a link to `path` would. */
export async function launchApp(services, path = '') {
  jest.useFakeTimers();
  useBillingSessionStore.setState(useBillingSessionStore.getInitialState());
  const url = `swatchlight://${path}`;
  // The router reads the first on iOS and the second on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  Object.assign(globalThis, { requestIdleCallback: jest.fn(), cancelIdleCallback: jest.fn() });

  render(<AppRoot services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  emitLayoutEvents();
}

/** Jest computes no layout, and some screens draw only once they have a size. */
function emitLayoutEvents() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  act(() => views.map(({ props }) => props.onLayout).forEach((onLayout) => onLayout(event)));
}
