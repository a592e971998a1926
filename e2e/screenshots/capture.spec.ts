import type { Page } from '@playwright/test';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { testEachState } from '../catalogue/testEachState';
import { waitForStableLayout } from '../support/waitForStableLayout';
import { expandViewport } from './expandViewport';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;

function buildImagePath(variant: string, colorScheme: string, name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${variant}-${colorScheme}`, `${name}.png`);
}

async function captureImages(page: Page, variant: string, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await page.screenshot({
      path: buildImagePath(variant, colorScheme, name),
      style: 'button[aria-label="Dev panel"] { visibility: hidden; }',
    });
  }
}

function deleteImages(variant: string, name: string): void {
  for (const colorScheme of COLOR_SCHEMES) {
    rmSync(buildImagePath(variant, colorScheme, name), { force: true });
  }
}

testEachState('is captured', async ({ page }, stateName, { project }) => {
  await captureImages(page, project.name, stateName);

  if (await expandViewport(page)) await captureImages(page, project.name, `${stateName}.full`);
  else deleteImages(project.name, `${stateName}.full`);
});
