import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

/** Longer than a request's deadline, so every accepted request gets a response. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * Resolves with the server's URL once it listens. On a signal or an uncaught error, finishes the
 * requests in progress and exits.
 */
export async function runServer(
  server: FastifyInstance,
  host: string,
  port: number,
): Promise<string> {
  let isClosing = false;
  // Node closes only the connections that are idle when shutdown begins.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
  const serverUrl = await server.listen({ host, port });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    isClosing = true;
    server.log[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
  });
  return serverUrl;
}
