import { createServer, request as sendRequest, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

import sirv from 'sirv';

import { listenOnLoopback, type RunningService } from '../../dev/services/loopback.ts';

/** The bundle calls this path on its own origin, so it does not depend on the API's port. */
export const API_PREFIX = '/api';

function getApiPath({ url = '' }: IncomingMessage): string {
  return url.slice(API_PREFIX.length);
}

function proxyWebSocket(apiUrl: string, request: IncomingMessage, socket: Duplex): void {
  const { hostname, port } = new URL(apiUrl);
  const upstream = connect(Number(port), hostname);
  const headerLines = Object.entries(request.headers).map((header) => header.join(': '));
  upstream.write([`GET ${getApiPath(request)} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  pipeline(socket, upstream, socket, () => upstream.destroy());
}

/** Serves a web export as a single-page app, and proxies `API_PREFIX` to `apiUrl`. */
export function startAppServer(exportDirectory: string, apiUrl: string): Promise<RunningService> {
  const serveFile = sirv(exportDirectory, { single: true });
  const server = createServer((request, response) => {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) {
      serveFile(request, response);
      return;
    }
    const options = { method: request.method, headers: request.headers, agent: false };
    const upstream = sendRequest(apiUrl + getApiPath(request), options, (reply) => {
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    request.pipe(upstream).on('error', () => response.destroy());
  });
  server.on('upgrade', (request, socket) => proxyWebSocket(apiUrl, request, socket));
  return listenOnLoopback(server);
}
