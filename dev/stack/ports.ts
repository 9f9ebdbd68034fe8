import { once } from 'node:events';
import net from 'node:net';

import { StackError } from './errors';

export const LOOPBACK_HOST = '127.0.0.1';

export interface Ports {
  api: number;
  gateway: number;
  smtp: number;
  preview: number;
}

export function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = net.connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.end();
      resolve(true);
    });
  });
}

export async function listenOnFreePort(server: net.Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as net.AddressInfo).port;
}

export async function findFreePorts(): Promise<Ports> {
  const servers: net.Server[] = [];
  const reservePort = () => {
    const server = net.createServer();
    servers.push(server);
    return listenOnFreePort(server);
  };
  const ports = {
    api: await reservePort(),
    gateway: await reservePort(),
    smtp: await reservePort(),
    preview: await reservePort(),
  };
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function readPort(variableName: string, defaultPort: number): Promise<number> {
  // eslint-disable-next-line expo/no-dynamic-env-var -- This runs in Node and is never bundled.
  const value = process.env[variableName];
  const port = Number(value || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new StackError(`${variableName}=${value} is not a port number from 1 to 65535.`);
  }
  if (await isPortListening(port)) {
    throw new StackError(`Port ${port} is in use. Stop what uses it, or set ${variableName}.`);
  }
  return port;
}

export async function readDevPorts(): Promise<Ports> {
  return {
    api: await readPort('API_PORT', 8000),
    gateway: await readPort('GATEWAY_PORT', 8001),
    smtp: await readPort('SMTP_PORT', 8025),
    preview: await readPort('METRO_PORT', 8081),
  };
}
