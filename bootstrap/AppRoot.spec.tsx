import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { routeContext } from '@/bootstrap/route-context';
import { createSeededServices, launchApp } from '@/test/device/launch-app';

jest.mock('@/bootstrap/route-context', () => {
  const { getMockContext } = jest.requireActual('expo-router/testing-library');
  // That library installs a Reanimated mock that lacks functions which the screens call.
  jest.dontMock('react-native-reanimated');
  return { routeContext: getMockContext('app') };
});
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: async () => ({ granted: false }),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-splash-screen');

const COLOR_ID = 'sherwin-williams-sw-6244';

/** Each route's file, a link to it, and a heading that its screen shows. */
const ROUTES = [
  ['(tabs)/index', '', 'Scan'],
  ['(tabs)/palettes', 'palettes', 'Palettes'],
  ['(tabs)/rooms', 'rooms', 'Rooms'],
  ['(tabs)/discover', 'discover', 'Discover'],
  ['(tabs)/settings', 'settings', 'Settings'],
  ['+not-found', 'unknown', 'Not found'],
  ['backup', 'backup', 'Backup'],
  ['color/[colorId]', `color/${COLOR_ID}`, 'Naval'],
  ['colors-of-year', 'colors-of-year', 'Colors of the Year'],
  ['credits', 'credits', 'Data credits'],
  ['daily-palette', 'daily-palette', 'Today’s palette'],
  ['export-spec/[projectId]', 'export-spec/maple', 'Export spec'],
  ['harmony/[colorId]', `harmony/${COLOR_ID}`, 'Harmony'],
  ['light-preview/[colorId]', `light-preview/${COLOR_ID}?scanId=scan-1`, 'Light preview'],
  ['mood', 'mood?phrase=calm', 'Mood search'],
  ['order-sample', `order-sample?colorId=${COLOR_ID}`, 'Order sample'],
  ['orders/[orderId]', 'orders/server-1', 'Order confirmed'],
  ['orders/index', 'orders', 'Sample orders'],
  ['palette/[paletteId]', 'palette/hall', 'Hall'],
  ['paywall', 'paywall', 'Swatchlight Plus'],
  ['photo-palette', 'photo-palette', 'Add from photo'],
  ['privacy', 'privacy', 'Privacy'],
  ['project/[projectId]', 'project/maple', 'Project'],
  ['reminders', 'reminders', 'Reminders'],
  ['result/[scanId]', 'result/scan-1', 'Your match'],
  ['room-scan', 'room-scan', 'New room'],
  ['room/[roomId]', 'room/bedroom', 'Bedroom'],
  ['scans', 'scans', 'Recent scans'],
  ['search', 'search', 'Search paints'],
  ['terms', 'terms', 'Terms'],
  ['walkthrough', 'walkthrough', 'Good light finds the right paint'],
  ['wall-preview', 'wall-preview?roomId=bedroom', 'Wall preview'],
];

function findHeading(name) {
  return screen.findByRole('heading', { name }, { timeout: 3_000 });
}

/** The browser draws such a string, and React Native does not. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node.type === 'Text' ? [] : listStringsOutsideText(node.children ?? []);
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('a launch by link', () => {
  it('has a case for every route file', () => {
    const expected = routeContext.keys().filter((key) => !key.endsWith('_layout.tsx'));

    const actual = ROUTES.map(([routeName]) => `./${routeName}.tsx`);

    expect(actual.sort()).toEqual(expected.sort());
  });

  it.each(ROUTES)('renders %s unlocked', async (_, path, heading) => {
    await launchApp(await createSeededServices(), path);

    expect(await findHeading(heading)).toBeTruthy();
    expect(screen.queryByText('See Plus plans')).toBeNull();
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  });

  it('puts Scan under the linked screen', async () => {
    await launchApp(await createSeededServices(), 'orders/server-1');
    await findHeading('Order confirmed');

    await pressButton('Back');

    expect(await findHeading('Scan')).toBeTruthy();
  });
});

it('mounts the camera once its permission is granted', async () => {
  const services = await createSeededServices();
  services.camera.getPermission = async () => 'granted';

  await launchApp(services);

  expect(await screen.findByTestId('camera-preview')).toBeTruthy();
});

it('opens the screen of the notification that launched the app', async () => {
  const content = { data: { path: `/color/${COLOR_ID}` } };
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content } } });

  await launchApp(await createSeededServices());

  expect(await findHeading('Naval')).toBeTruthy();
});

describe('a render error', () => {
  async function launchFailingScreen() {
    const services = await createSeededServices();
    const isSupported = () => {
      throw new Error('Simulated render error');
    };
    await launchApp({ ...services, depthScanner: { isSupported } }, 'room-scan');
  }

  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the failure screen', async () => {
    await launchFailingScreen();

    expect(await findHeading('Something went wrong')).toBeTruthy();
  });

  it('leads back to Scan, not to the launch link', async () => {
    await launchFailingScreen();
    await findHeading('Something went wrong');

    await pressButton('Back to Scan');

    expect(await findHeading('Scan')).toBeTruthy();
  });
});

describe('a failed storage read', () => {
  async function launchWithFailingRead() {
    const services = await createSeededServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await launchApp(services, 'palette/hall');
  }

  it('replaces the splash screen with the failure screen', async () => {
    jest.mocked(hideSplashScreen).mockClear();

    await launchWithFailingRead();

    expect(await findHeading('We couldn’t open your saved work')).toBeTruthy();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('opens the stored records on a retry', async () => {
    await launchWithFailingRead();
    await findHeading('We couldn’t open your saved work');

    await pressButton('Try again');

    expect(await findHeading('Hall')).toBeTruthy();
  });
});
