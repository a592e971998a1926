import { buildHealthSummaryDocument } from '@/i18n/healthSummaryDocument';
import { formatDocumentHtml } from '@/lib/document/html';
import { formatDocumentText } from '@/lib/document/text';
import { summarizeHealth } from '@/lib/healthSummary';

import {
  buildBrief,
  buildEvent,
  buildLocalizer,
  buildMoment,
  buildTimestamp,
} from '../support/builders';

// The second text has the syntax of i18next, String.replace and HTML entities.
const TYPED_TEXTS = ['<b>&"*', '{{name}} $t(tabs.log) $& &lt;'];
const NAMED_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"' };
const localizer = buildLocalizer();

function buildHealthSummary({ childName = '', note = '' }) {
  const events = [{ ...buildEvent('pee', '2027-01-10 08:00'), note }];
  const summary = summarizeHealth(
    { events, countsByDate: {}, previousPoop: null },
    buildTimestamp('2027-01-10 15:00'),
  );
  return buildHealthSummaryDocument(localizer, summary, {
    childName,
    ageYears: 3,
    includesNotes: true,
  });
}

/** Returns the text that a browser renders for the body of `html`. */
function extractBodyText(html) {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]*>/g, '')
    .replace(
      /&(?:#(\d+)|(\w+));/g,
      (_entity, code, name) => NAMED_ENTITIES[name] ?? String.fromCharCode(code),
    );
}

describe.each([
  ['name in the brief', (childName) => buildBrief({ childName })],
  ['note in the brief', (note) => buildBrief({ note })],
  [
    'moment label in the brief',
    (label) => buildBrief({ moments: [buildMoment('10:00', { label })] }),
  ],
  ['name in the health summary', (childName) => buildHealthSummary({ childName })],
  ['note in the health summary', (note) => buildHealthSummary({ note })],
])('the %s', (_description, buildDocument) => {
  test.each(TYPED_TEXTS)('is shared as typed: %s', (text) => {
    expect(formatDocumentText(buildDocument(text))).toContain(text);
  });

  test.each(TYPED_TEXTS)('is printed as typed: %s', (text) => {
    expect(extractBodyText(formatDocumentHtml(buildDocument(text)))).toContain(text);
  });
});
