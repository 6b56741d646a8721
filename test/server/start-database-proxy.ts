import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy in front of the test database, which simulates an outage without affecting other tests. */
export async function startDatabaseProxy(context) {
  const { hostname, port } = new URL(context.databaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer((clientSocket) => {
    if (!isAvailable) return clientSocket.destroy();
    const databaseSocket = connect(Number(port || 3306), hostname);
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.add(socket.on('error', () => socket.destroy()));
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(context.databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  const proxy = {
    databaseUrl: proxyUrl.href,
    refuseConnections() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    acceptConnections() {
      isAvailable = true;
    },
    /** Open connections stay open but carry no data, as after a failover. */
    stallOpenConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
  context.addCleanup(() => {
    proxy.refuseConnections();
    server.close();
  });
  return proxy;
}
