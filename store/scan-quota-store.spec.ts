import { scanQuotaStore } from '@/store/scan-quota-store';
import { createMemoryStorage } from '@/test/create-memory-storage';

it('gives a fresh install two free scans', async () => {
  await scanQuotaStore.hydrate(createMemoryStorage());

  expect(scanQuotaStore.getValue()).toEqual({ freeScansLeft: 2 });
});

it.each(['', '{"version":1,"da', '{"version":1,"data":{"freeScansLeft":99}}'])(
  'gives no free scans for the unreadable value %j',
  async (storedText) => {
    await scanQuotaStore.hydrate(createMemoryStorage({ 'scan-quota/value': storedText }));

    expect(scanQuotaStore.getValue()).toEqual({ freeScansLeft: 0 });
  },
);
