import { gunzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { registerCatalogRoutes } from '@/server/http/register-catalog-routes';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

const server = Fastify();
registerCatalogRoutes(server);

function getCatalog(headers) {
  return server.inject({ url: '/catalog', headers });
}

describe('GET /catalog', () => {
  it.each(['gzip, deflate, br', 'br;q=1.0, gzip;q=0.8'])(
    'compresses for Accept-Encoding %j',
    async (acceptEncoding) => {
      const actual = await getCatalog({ 'accept-encoding': acceptEncoding });

      expect(actual.headers['content-encoding']).toBe('gzip');
      expect(gunzipSync(actual.rawPayload).toString()).toBe(JSON.stringify(loadBundledCatalog()));
    },
  );

  it.each(['', 'identity', 'gzip;q=0, identity'])(
    'does not compress for Accept-Encoding %j',
    async (acceptEncoding) => {
      const actual = await getCatalog({ 'accept-encoding': acceptEncoding });

      expect(actual.body).toBe(JSON.stringify(loadBundledCatalog()));
    },
  );

  it('answers 304 to the current ETag', async () => {
    const { etag } = (await getCatalog()).headers;

    const actual = await getCatalog({ 'if-none-match': etag });

    expect(actual).toMatchObject({ statusCode: 304, body: '' });
  });

  it('answers 200 to another ETag', async () => {
    const actual = await getCatalog({ 'if-none-match': 'W/"previous"' });

    expect(actual.statusCode).toBe(200);
  });
});

describe('GET /colors-of-year', () => {
  it('lists brand, year and colorId', async () => {
    const actual = await server.inject('/colors-of-year');

    expect(actual.json()).toContainEqual({
      brand: 'Sherwin-Williams',
      year: 2020,
      colorId: 'sherwin-williams-sw-6244',
    });
  });
});
