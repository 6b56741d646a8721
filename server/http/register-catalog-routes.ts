import { createHash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';
import { loadBundledColorsOfYear } from '@/utils/catalog/load-bundled-colors-of-year';

const MAX_DOWNLOADS_PER_MINUTE = 120;
/** Matches `gzip` in an Accept-Encoding header, unless its weight is zero. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

const catalogBody = Buffer.from(JSON.stringify(loadBundledCatalog()));
const compressedCatalogBody = gzipSync(catalogBody, { level: constants.Z_BEST_COMPRESSION });
const catalogTag = `"${createHash('sha256').update(catalogBody).digest('base64url')}"`;

export function registerCatalogRoutes(server: FastifyInstance): void {
  const config = { rateLimit: { max: MAX_DOWNLOADS_PER_MINUTE } };

  server.get('/catalog', { config }, ({ headers }, reply) => {
    // The ETag is weak because both encodings share it.
    reply.headers({
      etag: `W/${catalogTag}`,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
    });
    if (headers['if-none-match']?.includes(catalogTag)) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    if (!ACCEPTS_GZIP_PATTERN.test(headers['accept-encoding'] ?? ''))
      return reply.send(catalogBody);
    return reply.header('content-encoding', 'gzip').send(compressedCatalogBody);
  });

  server.get('/colors-of-year', async () => loadBundledColorsOfYear());
}
