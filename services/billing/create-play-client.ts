import { openURL } from 'expo-linking';
import { PRODUCT_IDS } from '@/constants/billing';
import { PLAY_RESPONSE_CODES } from '@/constants/play-billing';
import type { PlayBillingModule } from '@/modules/store-billing';
import type { Plan } from '@/types/billing.types';
import type { PlayPurchase, PlayPurchasesUpdate, StoreClient } from '@/types/store-billing.types';
import { findPlan } from '@/utils/billing/find-plan';
import { mapPlayProducts, selectPlayOffer } from '@/utils/billing/map-play-products';
import {
  listUnacknowledgedTokens,
  mapPlayPurchases,
  mapPlayPurchasesUpdate,
} from '@/utils/billing/map-play-purchases';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createPlayClient(play: PlayBillingModule): StoreClient {
  return {
    async listProducts() {
      const productLists = await Promise.all([
        play.queryProducts('subs', [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly]),
        play.queryProducts('inapp', [PRODUCT_IDS.lifetime]),
      ]);
      return mapPlayProducts(productLists.flat(), new Date());
    },
    listPurchases: async () => mapPlayPurchases(await queryAllPurchases(play)),
    async startPurchase(plan) {
      const update = await runBillingFlow(play, plan);
      if (update.responseCode !== PLAY_RESPONSE_CODES.itemAlreadyOwned)
        return mapPlayPurchasesUpdate(update, plan);
      // The earlier purchase may be paid or still pending.
      const purchases = await queryAllPurchases(play);
      return mapPlayPurchasesUpdate({ responseCode: PLAY_RESPONSE_CODES.ok, purchases }, plan);
    },
    async completePurchases() {
      const tokens = listUnacknowledgedTokens(await queryAllPurchases(play));
      await Promise.all(tokens.map((token) => play.acknowledgePurchase(token)));
    },
    // Play has no separate sync: a restore is a new query.
    syncPurchases: async () => true,
    async openSubscriptions() {
      await openURL(SUBSCRIPTIONS_URL);
    },
    addUpdateListener: (listener) => play.addListener('onPurchasesUpdated', listener),
    getUptimeMs: () => play.getUptimeMs(),
  };
}

/** Rejects if either query fails, since a partial result would look like a refund. */
async function queryAllPurchases(play: PlayBillingModule): Promise<PlayPurchase[]> {
  return (await Promise.all([play.queryPurchases('subs'), play.queryPurchases('inapp')])).flat();
}

async function findOfferToken(play: PlayBillingModule, plan: Plan): Promise<string | null> {
  if (plan === 'lifetime') return null;
  const products = await play.queryProducts('subs', [PRODUCT_IDS[plan]]);
  const offer = selectPlayOffer(
    products.flatMap((product) => product.subscriptionOffers),
    plan,
  );
  if (!offer) throw new Error(`Play lists no usable offer for plan "${plan}"`);
  return offer.offerToken;
}

async function runBillingFlow(play: PlayBillingModule, plan: Plan): Promise<PlayPurchasesUpdate> {
  const offerToken = await findOfferToken(play, plan);
  const productType = plan === 'lifetime' ? 'inapp' : 'subs';
  let subscription: { remove(): void } | undefined;

  return new Promise<PlayPurchasesUpdate>((resolve, reject) => {
    subscription = play.addListener('onPurchasesUpdated', (update) => {
      // An earlier pending purchase of another plan can complete while this flow is open.
      const plans = update.purchases.map(({ products }) => findPlan(products));
      if (plans.length === 0 || plans.includes(plan)) resolve(update);
    });
    play.launchBillingFlow(productType, PRODUCT_IDS[plan], offerToken).then((responseCode) => {
      if (responseCode !== PLAY_RESPONSE_CODES.ok) resolve({ responseCode, purchases: [] });
    }, reject);
  }).finally(() => subscription?.remove());
}
