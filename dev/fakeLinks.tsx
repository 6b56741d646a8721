import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { fakeDialogs } from '@/dev/fakeDialogs';
import { presentOverlay } from '@/dev/overlays/SystemOverlay';
import type { Links } from '@/types/device.types';

let closeOpenBrowser: (() => void) | undefined;

export const fakeLinks: Links = {
  async openSettings() {
    await fakeDialogs.askChoice({
      title: 'System settings',
      message: 'A phone opens its settings here. Change the permission in the dev controls.',
      choices: [],
      cancelLabel: 'Return to the app',
    });
  },
  openBrowser: (url) =>
    presentOverlay<void>((close) => {
      closeOpenBrowser = close;
      return (
        <Card isPadded style={{ flex: 1 }}>
          <iframe title="In-app browser" src={url} style={{ flex: 1, border: 0 }} />
          <Button label="Close browser" variant="secondary" onPress={close} />
        </Card>
      );
    }),
  closeBrowser: async () => closeOpenBrowser?.(),
};
