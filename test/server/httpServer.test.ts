import { startHttpServer } from '../../server/httpServer';
import { createDeferred } from '../support/deferred';
import { registerCleanup } from './testServer';

describe('startHttpServer', () => {
  test('rejects when the port is in use', async () => {
    const server = await startHttpServer(() => {}, '127.0.0.1', 0);
    registerCleanup(() => server.close(0));
    const port = Number(new URL(server.url).port);

    await expect(startHttpServer(() => {}, '127.0.0.1', port)).rejects.toThrow('EADDRINUSE');
  });

  test('close ends a request that outlasts drainTimeoutMs', async () => {
    const request = createDeferred();
    const server = await startHttpServer(request.resolve, '127.0.0.1', 0);
    const result = fetch(server.url).catch((error) => error.message);
    await request.promise;

    await server.close(0);

    expect(await result).toBe('fetch failed');
  });
});
