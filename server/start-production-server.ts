import type Stripe from 'stripe';
import { z } from 'zod';
import { buildServer } from '@/server/build-server';
import { migrateDatabase } from '@/server/database/migrate-database';
import { RETURN_PATH } from '@/server/http/register-return-route';
import { databaseUrlSchema, parseEnvironment, portSchema } from '@/server/parse-environment';
import { createStripeProcessor } from '@/server/payments/create-stripe-processor';
import { runServer } from '@/server/run-server';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'accepts only IP addresses, CIDR ranges, loopback, linklocal and uniquelocal',
);

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema,
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be this server's public URL" })
    .transform((url) => url.replace(/\/+$/, '')),
  STRIPE_SECRET_KEY: z.string('must be a key that starts with sk_ or rk_').regex(/^[sr]k_\S+$/),
  STRIPE_WEBHOOK_SECRET: z.string('must be a secret that starts with whsec_').regex(/^whsec_\S+$/),
  // No default fits both cases: clients behind an untrusted proxy would share one rate limit, and
  // a trusted range without a proxy would let clients forge their address.
  TRUSTED_PROXIES: z
    .string('must list the addresses of the reverse proxies, or be "none"')
    .transform((text) => (text === 'none' ? [] : text.split(/[\s,]+/).filter(Boolean)))
    .pipe(z.array(proxyAddressSchema)),
});

export async function startProductionServer(clientConfig?: Stripe.StripeConfig): Promise<void> {
  const settings = parseEnvironment(environmentSchema, process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const server = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    paymentProcessor: createStripeProcessor({
      secretKey: settings.STRIPE_SECRET_KEY,
      webhookSecret: settings.STRIPE_WEBHOOK_SECRET,
      returnUrl: settings.PUBLIC_URL + RETURN_PATH,
      clientConfig,
    }),
  });
  await runServer(server, settings.HOST, settings.PORT);
}
