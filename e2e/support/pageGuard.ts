import type { BrowserContext } from '@playwright/test';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTS.includes(hostname);
}

/** Blocks non-loopback requests. The returned list collects them and every uncaught page error. */
export async function collectPageProblems(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
  await context.route(isExternalUrl, (route) => {
    problems.push(`External request to ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isExternalUrl, (socket) => {
    problems.push(`External WebSocket to ${socket.url()}`);
    return socket.close();
  });
  return problems;
}
