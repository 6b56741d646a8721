import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '@/server/database/open-database';
import type { PaymentProcessor } from '@/server/payments/payment.types';

export interface OrderDependencies {
  readonly database: Database;
  readonly paymentProcessor: PaymentProcessor;
  readonly logger: FastifyBaseLogger;
}
