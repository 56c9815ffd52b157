import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';

/** A loopback proxy to `target`, with which a test takes a service down without stopping it. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let isDown = false;

  const server = createServer(client => {
    if (isDown) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => undefined);
      socket.on('close', () => {
        sockets.delete(socket);
        client.destroy();
        upstream.destroy();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    port: server.address().port,
    /** Cuts the open connections, and resets new ones until `bringUp`. */
    takeDown() {
      isDown = true;
      sockets.forEach(socket => socket.destroy());
    },
    bringUp() {
      isDown = false;
    },
  };
}
