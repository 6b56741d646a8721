import { Camera } from 'expo-camera';
import { createPermissionControls } from '@/services/camera/create-permission-controls';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function mockSystemResponse(response) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);
}

it.each([
  ['a grant', 'granted', { status: 'granted', canAskAgain: true }],
  ['an expired one-time grant', 'undetermined', { status: 'denied', canAskAgain: true }],
  ['a permanent denial', 'denied', { status: 'denied', canAskAgain: false }],
])('reports %s as %s after a launch', async (_, expected, response) => {
  mockSystemResponse(response);

  const actual = await createPermissionControls().getPermission();

  expect(actual).toBe(expected);
});

it('keeps reporting a denied request although Android could prompt again', async () => {
  mockSystemResponse({ status: 'denied', canAskAgain: true });
  const controls = createPermissionControls();
  await controls.requestPermission();

  const actual = await controls.getPermission();

  expect(actual).toBe('denied');
});
