import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A loopback TCP proxy in front of PostgreSQL, for simulating an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'disconnected' | 'unresponsive' = 'forwarding';

  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => {}));
    if (state === 'disconnected') socket.destroy();
    if (state !== 'forwarding') return;
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    /** Drops every connection, as a stopped database does. */
    disconnect() {
      state = 'disconnected';
      destroySockets();
    },
    /** Keeps connections open and forwards nothing, as a network partition does. */
    stopResponding() {
      state = 'unresponsive';
      sockets.forEach((socket) => socket.unpipe());
    },
    restore() {
      state = 'forwarding';
    },
    close() {
      destroySockets();
      server.close();
    },
  };
}
