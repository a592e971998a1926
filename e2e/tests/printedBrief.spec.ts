import { expect, type Page } from '@playwright/test';

import { buildBriefDocument } from '@/i18n/briefDocument';
import { createLocalizer } from '@/i18n/localizer';
import { MAX_CAREGIVER_NOTE_LENGTH } from '@/lib/brief';
import { SCRIPT_IDS } from '@/lib/content';
import { formatDocumentHtml } from '@/lib/document/html';
import type { ShareableDocument } from '@/lib/document/model';
import { LANGUAGES } from '@/lib/language';
import { PRESET_MOMENTS } from '@/lib/moments';
import type { RoutineMoment } from '@/types';

import { LOCALES } from '../support/devices';
import { test } from '../support/fixtures';

const ALL_MOMENTS = PRESET_MOMENTS.map(({ preset, time }): RoutineMoment => ({
  id: preset,
  label: preset,
  preset,
  time,
  enabled: true,
  notificationId: null,
}));

async function countPrintedPages(
  page: Page,
  brief: ShareableDocument,
  format: string,
): Promise<number> {
  await page.setContent(formatDocumentHtml(brief));
  const pdf = await page.pdf({ format });
  return [...pdf.toString('latin1').matchAll(/\/Type \/Page\b/g)].length;
}

for (const language of LANGUAGES) {
  const localizer = createLocalizer(language, {
    languageTags: [LOCALES[language]],
    regionCode: null,
    uses24HourClock: false,
    fontScale: 1,
  });

  for (const format of ['A4', 'Letter']) {
    test.describe(`the brief in ${language} on ${format}`, () => {
      test('is one page with the default scripts', async ({ page }) => {
        const brief = buildBriefDocument(localizer, {
          childName: 'Mia',
          favoriteIds: [],
          moments: [],
          note: '',
        });

        expect(await countPrintedPages(page, brief, format)).toBe(1);
      });

      test('is one page with nine favorites, six moments and the longest note', async ({
        page,
      }) => {
        const brief = buildBriefDocument(localizer, {
          childName: 'Mia',
          favoriteIds: SCRIPT_IDS,
          moments: ALL_MOMENTS,
          note: ''.padEnd(MAX_CAREGIVER_NOTE_LENGTH, `${localizer.t('brief.notePlaceholder')}. `),
        });

        expect(await countPrintedPages(page, brief, format)).toBe(1);
      });
    });
  }
}
