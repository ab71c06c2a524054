import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { readVariable } from './environment.ts';
import { describeError } from './errors.ts';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';

export interface Addresses {
  apiUrl: string;
  apiPort: number;
  metroPort: number;
  previewPort: number;
  previewOrigins: string[];
  /** The address at which a phone on the same network reaches this machine. */
  lanHost: string;
}

/** Reads a variable of the form `port` or `host:port`, and throws if the port is in use. */
async function readFreePort(name: string): Promise<number> {
  const port = Number(readVariable(name).split(':').at(-1));
  try {
    const probe = await listenOnLoopback(createServer(), port);
    await probe.close();
    return port;
  } catch (error) {
    throw new Error(`Cannot listen on ${name}: ${describeError(error)}`, { cause: error });
  }
}

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? LOOPBACK_HOST;
}

export async function readAddresses(): Promise<Addresses> {
  const apiPort = await readFreePort('HTTP_ADDR');
  const metroPort = await readFreePort('METRO_PORT');
  const previewPort = await readFreePort('PREVIEW_PORT');
  const lanHost = findLanHost();
  return {
    apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`,
    apiPort,
    metroPort,
    previewPort,
    previewOrigins: ['localhost', LOOPBACK_HOST, lanHost].map(
      (host) => `http://${host}:${previewPort}`,
    ),
    lanHost,
  };
}
