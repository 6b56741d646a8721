import { exitWithError } from '@/server/exit-with-error';
import { startProductionServer } from '@/server/start-production-server';

startProductionServer().catch(exitWithError);
