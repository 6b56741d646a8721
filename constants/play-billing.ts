/** `BillingClient.BillingResponseCode` */
export const PLAY_RESPONSE_CODES = {
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  itemAlreadyOwned: 7,
  networkError: 12,
} as const;

/** `Purchase.PurchaseState` */
export const PLAY_PURCHASE_STATES = { purchased: 1, pending: 2 } as const;
