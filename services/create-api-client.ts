import axios, { HttpStatusCode, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ApiClient, OrderResult } from '@/types/api-client.types';
import { colorsOfYearSchema } from '@/utils/catalog/colors-of-year-schema';
import { apiErrorBodySchema, orderResponseSchema } from '@/utils/orders/order-api-schemas';

const DEADLINE_MS = 15_000;

/** With an empty `baseUrl`, every call fails as unreachable and nothing is sent. */
export function createApiClient(baseUrl: string): ApiClient {
  const client = axios.create({ baseURL: baseUrl });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    if (!baseUrl) throw new Error(`Cannot request ${config.url}: baseUrl is empty`);
    // On iOS the `timeout` option limits only idle time, so a slow body would outlast it.
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), DEADLINE_MS);
    return client
      .request<Body>({ ...config, signal: controller.signal })
      .finally(() => clearTimeout(timeoutId));
  }

  async function requestOrder(config: AxiosRequestConfig): Promise<OrderResult> {
    try {
      const { data } = await sendRequest(config);
      return { status: 'ok', order: orderResponseSchema.parse(data) };
    } catch (cause) {
      const body = axios.isAxiosError(cause) ? cause.response?.data : undefined;
      const error = apiErrorBodySchema.safeParse(body).data;
      return error ? { status: 'rejected', error } : { status: 'unreachable' };
    }
  }

  return {
    createOrder: (request, idempotencyKey) =>
      requestOrder({
        method: 'POST',
        url: '/sample-orders',
        headers: { 'Idempotency-Key': idempotencyKey },
        data: request,
      }),

    fetchOrder: (orderId) => requestOrder({ url: `/sample-orders/${encodeURIComponent(orderId)}` }),

    fetchOrderByKey: (idempotencyKey) =>
      requestOrder({ url: `/sample-orders/by-key/${encodeURIComponent(idempotencyKey)}` }),

    async fetchColorsOfYear() {
      const { data } = await sendRequest({ url: '/colors-of-year' });
      return colorsOfYearSchema.parse(data);
    },

    async fetchCatalog(knownEtag) {
      const { status, headers, data } = await sendRequest<string>({
        url: '/catalog',
        headers: knownEtag ? { 'If-None-Match': knownEtag } : {},
        responseType: 'text',
        validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
      });
      const etag: string | null = headers.etag ?? null;
      // The system's HTTP cache can turn a 304 into a 200 with the cached body.
      const isUnchanged = status === HttpStatusCode.NotModified || (!!etag && etag === knownEtag);
      return isUnchanged ? null : { text: data, etag };
    },
  };
}
