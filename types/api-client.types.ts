import type { ColorOfYearPick } from '@/types/catalog.types';
import type { ApiErrorBody, CreateOrderRequest, OrderResponse } from '@/types/order-api.types';

export type OrderFailure =
  | { readonly status: 'rejected'; readonly error: ApiErrorBody }
  /** No connection, a timeout or an invalid response. The server may have acted on the request. */
  | { readonly status: 'unreachable' };

export type OrderResult = { readonly status: 'ok'; readonly order: OrderResponse } | OrderFailure;

interface CatalogDownload {
  /** Not validated: pass it to `parseCatalog`. */
  readonly text: string;
  readonly etag: string | null;
}

/** The order methods never reject. The other two reject on any failure. */
export interface ApiClient {
  createOrder(request: CreateOrderRequest, idempotencyKey: string): Promise<OrderResult>;
  fetchOrder(orderId: string): Promise<OrderResult>;
  /** Finds the order that a request with `idempotencyKey` created, and creates none. */
  fetchOrderByKey(idempotencyKey: string): Promise<OrderResult>;
  fetchColorsOfYear(): Promise<ColorOfYearPick[]>;
  /** Resolves to null if the server's catalog still has `etag`. */
  fetchCatalog(etag: string | null): Promise<CatalogDownload | null>;
}
