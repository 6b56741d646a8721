import { fakeBilling } from '@/dev/fakeBilling';
import { fakeCalendar } from '@/dev/fakeCalendar';
import { fakeCamera } from '@/dev/fakeCamera';
import { fakeClock } from '@/dev/fakeClock';
import { FakeDatePicker } from '@/dev/fakeDatePicker';
import { fakeDepthScanner } from '@/dev/fakeDepthScanner';
import { fakeDialogs } from '@/dev/fakeDialogs';
import { fakeDocumentPicker } from '@/dev/fakeDocumentPicker';
import { fakeFiles } from '@/dev/fakeFiles';
import { fakeLinks } from '@/dev/fakeLinks';
import { fakeNotifications } from '@/dev/fakeNotifications';
import { fakePrinter } from '@/dev/fakePrinter';
import { fakeSharing } from '@/dev/fakeSharing';
import { fakeStorage } from '@/dev/fakeStorage';
import { fakeWallAr } from '@/dev/fakeWallAr';
import { createApiClient } from '@/services/create-api-client';
import { createPhotos } from '@/services/create-photos';
import { readDeviceInfo } from '@/services/read-device-info';
import type { Services } from '@/types/services.types';

/** The services of the browser preview: a stand-in for each one that needs a phone. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    api: createApiClient(apiUrl),
    billing: fakeBilling,
    calendar: fakeCalendar,
    camera: fakeCamera,
    clock: fakeClock,
    DatePicker: FakeDatePicker,
    depthScanner: fakeDepthScanner,
    deviceInfo: readDeviceInfo(),
    dialogs: fakeDialogs,
    documentPicker: fakeDocumentPicker,
    files: fakeFiles,
    haptics: { playFeedback: () => undefined },
    links: fakeLinks,
    notifications: fakeNotifications,
    photos: createPhotos((uri) => URL.revokeObjectURL(uri)),
    printer: fakePrinter,
    sharing: fakeSharing,
    storage: fakeStorage,
    wallAr: fakeWallAr,
  };
}
