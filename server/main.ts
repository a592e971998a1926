import { getRequestListener } from '@hono/node-server';

import { COACH_TIMEOUT_MS } from '@/lib/coachRequest';

import { createApp } from './app';
import { parseConfig } from './config';
import { startHttpServer } from './httpServer';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const listener = getRequestListener(createApp(config).fetch);
  const server = await startHttpServer(listener, config.HOST, config.PORT);

  process.on('SIGTERM', () => {
    void server.close(COACH_TIMEOUT_MS);
    console.log('Received SIGTERM, draining requests');
  });
  console.log(`Listening on ${server.url}`);
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
