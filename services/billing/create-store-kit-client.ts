import { PRODUCT_IDS } from '@/constants/billing';
import type { StoreKitModule } from '@/modules/store-billing';
import type { StoreClient } from '@/types/store-billing.types';
import {
  mapStoreKitProducts,
  mapStoreKitPurchaseResult,
  mapStoreKitTransactions,
} from '@/utils/billing/map-store-kit-data';

export function createStoreKitClient(storeKit: StoreKitModule): StoreClient {
  return {
    listProducts: async () =>
      mapStoreKitProducts(await storeKit.getProducts(Object.values(PRODUCT_IDS)), new Date()),
    listPurchases: async () => mapStoreKitTransactions(await storeKit.getCurrentEntitlements()),
    startPurchase: async (plan) =>
      mapStoreKitPurchaseResult(await storeKit.purchaseProduct(PRODUCT_IDS[plan])),
    async completePurchases() {
      const transactions = await storeKit.getUnfinishedTransactions();
      const verifiedTransactions = transactions.filter(({ isVerified }) => isVerified);
      await Promise.all(verifiedTransactions.map(({ id }) => storeKit.finishTransaction(id)));
    },
    syncPurchases: () => storeKit.syncTransactions(),
    openSubscriptions: () => storeKit.showManageSubscriptions(),
    addUpdateListener: (listener) => storeKit.addListener('onTransactionUpdated', listener),
    getUptimeMs: () => storeKit.getUptimeMs(),
  };
}
