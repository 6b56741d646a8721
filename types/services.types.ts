import type { Camera } from '@/types/camera.types';
import type {
  Clock,
  DeviceInfo,
  Dialogs,
  Files,
  Haptics,
  KeyValueStorage,
  Links,
  Notifications,
  Sharing,
} from '@/types/device.types';
import type { Photos } from '@/types/image.types';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Services {
  readonly camera: Camera;
  readonly clock: Clock;
  readonly deviceInfo: DeviceInfo;
  readonly dialogs: Dialogs;
  readonly files: Files;
  readonly haptics: Haptics;
  readonly links: Links;
  readonly notifications: Notifications;
  readonly photos: Photos;
  readonly sharing: Sharing;
  readonly storage: KeyValueStorage;
}
