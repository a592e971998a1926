import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { execSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startHttpServer } from '../../server/httpServer';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Returns the output directory. It is unique, so that several commands can run at once. */
function exportPreview(): string {
  const parentDirectory = path.join(DEV_DIRECTORY, '.expo');
  mkdirSync(parentDirectory, { recursive: true });
  const outputDirectory = mkdtempSync(path.join(parentDirectory, 'preview-'));
  execSync(`npm run export -- --output-dir "${outputDirectory}"`, {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_COACH_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}

/** Builds the preview and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const root = exportPreview();
  const app = new Hono().get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  const server = await startHttpServer(getRequestListener(app.fetch), '127.0.0.1', 0);
  return {
    url: server.url,
    async close() {
      await server.close(0);
      rmSync(root, { recursive: true });
    },
  };
}
