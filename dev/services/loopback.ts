import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface RunningService {
  url: string;
  close: () => Promise<void>;
}

/** Listens on loopback only. Port 0 selects a free port. Closing also ends open connections. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
  scheme = 'http',
): Promise<RunningService> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `${scheme}://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}

export async function findFreePort(): Promise<number> {
  const service = await listenOnLoopback(createServer());
  await service.close();
  return Number(new URL(service.url).port);
}

export function parseRequestUrl(target = '/'): URL {
  return new URL(`http://${LOOPBACK_HOST}${target}`);
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' });
  response.end(JSON.stringify(body));
}
