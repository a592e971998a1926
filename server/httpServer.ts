import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { format } from 'node:url';

export interface HttpServer {
  url: string;
  /** Refuses new connections, and gives requests in flight up to `drainTimeoutMs` to finish. */
  close(drainTimeoutMs: number): Promise<void>;
}

export async function startHttpServer(
  listener: (request: IncomingMessage, response: ServerResponse) => unknown,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer(listener);
  server.on('request', (_request, response) => {
    // server.close() leaves a keep-alive connection open if it was active at the time.
    response.on('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: format({ protocol: 'http', hostname: host, port: address.port }),
    async close(drainTimeoutMs) {
      const timer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
