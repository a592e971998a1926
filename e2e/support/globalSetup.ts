import { startPreviewServer } from './previewServer';

/** Workers inherit PREVIEW_URL and load the configuration again. Returns the teardown. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
