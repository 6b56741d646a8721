import type { ApiClient } from '@/types/api-client.types';
import type { Billing } from '@/types/billing.types';
import type { Calendar, DatePickerComponent } from '@/types/calendar.types';
import type { Camera } from '@/types/camera.types';
import type { DepthScanner } from '@/types/depth-scanner.types';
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
import type { DocumentPicker, Printer } from '@/types/document.types';
import type { Photos } from '@/types/image.types';
import type { WallAr } from '@/types/wall-ar.types';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Services {
  readonly api: ApiClient;
  readonly billing: Billing;
  readonly calendar: Calendar;
  readonly camera: Camera;
  readonly clock: Clock;
  readonly DatePicker: DatePickerComponent;
  readonly depthScanner: DepthScanner;
  readonly deviceInfo: DeviceInfo;
  readonly dialogs: Dialogs;
  readonly documentPicker: DocumentPicker;
  readonly files: Files;
  readonly haptics: Haptics;
  readonly links: Links;
  readonly notifications: Notifications;
  readonly photos: Photos;
  readonly printer: Printer;
  readonly sharing: Sharing;
  readonly storage: KeyValueStorage;
  readonly wallAr: WallAr;
}
