import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { WEBHOOK_SECRET } from '@/test/server/order-requests';
import { waitUntil } from '@/test/server/wait-until';

/** Runs a TypeScript entry in a child process that inherits no settings. */
export function spawnEntry(context, commandArguments, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandArguments], {
    env: { HOST: '127.0.0.1', PORT: '0', DATABASE_URL: context.databaseUrl, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  const sendSignal = (signal) => {
    child.kill(signal);
    return exit;
  };
  context.addCleanup(() => sendSignal('SIGKILL'));

  const waitForUrl = () =>
    waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`Process exited before listening: ${output}`);
      return /listening at (http:[/\d.:]+)/.exec(output)?.[1];
    });
  return { exit, sendSignal, waitForUrl };
}

export async function spawnProductionServer(context) {
  const { sendSignal, waitForUrl } = spawnEntry(context, ['test/server/fake-stripe-entry.ts'], {
    PUBLIC_URL: 'https://orders.test/',
    STRIPE_CLIENT_CONFIG: JSON.stringify(context.stripe.clientConfig),
    STRIPE_SECRET_KEY: 'sk_test_key',
    STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
    TRUSTED_PROXIES: 'none',
  });
  return { url: await waitForUrl(), sendSignal };
}
