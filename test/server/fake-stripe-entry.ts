import { exitWithError } from '@/server/exit-with-error';
import { startProductionServer } from '@/server/start-production-server';

// The production entry, except that the Stripe SDK is pointed at the local fake.
startProductionServer(JSON.parse(process.env.STRIPE_CLIENT_CONFIG)).catch(exitWithError);
