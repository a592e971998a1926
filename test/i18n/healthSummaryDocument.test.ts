import { loadHealthRecords } from '@/db/reports';
import { buildHealthSummaryDocument } from '@/i18n/healthSummaryDocument';
import { formatDocumentText } from '@/lib/document/text';
import { summarizeHealth } from '@/lib/healthSummary';

import { buildEventInput, buildLocalizer, buildTimestamp } from '../support/builders';
import { createTestApp, logEventsAt, setWallClock } from '../support/testApp';

const NOW = buildTimestamp('2027-01-20 15:00');
const localizer = buildLocalizer();
const UNLOGGED_DATES_NOTICE = localizer.t('healthSummary.includesUnloggedDates');

let app;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-01-01 09:00', timeZone: 'UTC' });
});

async function loadSummary({ includesNotes = false } = {}) {
  const records = await app.database.read((connection) =>
    loadHealthRecords(connection, NOW.localDate),
  );
  const options = { childName: 'Mia', ageYears: 3, includesNotes };
  const document = buildHealthSummaryDocument(localizer, summarizeHealth(records, NOW), options);
  const [{ items }, { rows }] = document.sections;
  return {
    text: formatDocumentText(document),
    sinceLastPoop: items[0],
    longestGap: items[1],
    rows,
  };
}

async function addNote(wallClock, note) {
  await setWallClock(app, wallClock);
  await app.actions.addPastEvent(buildEventInput('pee', wallClock, { note }));
}

describe('the table', () => {
  test('has a row for today and each of the 13 dates before it', async () => {
    const { rows } = await loadSummary();

    expect(rows).toHaveLength(14);
    expect([rows[0].label, rows[13].label]).toEqual(['Thu, Jan 7', 'Wed, Jan 20']);
  });

  test('puts each count under its own column', async () => {
    const types = ['pee', 'poop', 'diaper_poop', 'accident_pee', 'accident_poop'];
    await logEventsAt(app, '2027-01-20 07:00', ['night_dry']);
    await logEventsAt(
      app,
      '2027-01-20 09:00',
      types.flatMap((type, index) => Array(index + 1).fill(type)),
    );

    const { text } = await loadSummary();

    expect(text).toContain(
      'Pees in potty 1 · Poops in potty 2 · Poops in diaper 3 · Pee accidents 4 · Poop accidents 5 · Night before dry',
    );
  });

  test('distinguishes a date with nothing logged from one with zero counts', async () => {
    await logEventsAt(app, '2027-01-20 09:00', ['sit_no_result']);

    const { rows } = await loadSummary();

    expect(rows.slice(-2)).toMatchObject([
      { text: 'Nothing logged' },
      { cells: ['0', '0', '0', '0', '0', '–'] },
    ]);
  });

  test('shows a wet evening before the first date as the night of that date', async () => {
    await logEventsAt(app, '2027-01-06 23:30', ['night_wet']);

    const { rows } = await loadSummary();

    expect(rows[0].text).toBe(localizer.t('healthSummary.onlyWetNight'));
  });
});

describe('the time since the last poop', () => {
  test('is replaced by a notice when no poop was ever logged', async () => {
    expect((await loadSummary()).sinceLastPoop).toBe(localizer.t('healthSummary.noPoop'));
  });

  test.each([
    ['poop', '2027-01-20 14:01', 'less than an hour'],
    ['accident_poop', '2027-01-20 14:00', '1 hour'],
    ['diaper_poop', '2027-01-19 15:00', '1 day'],
    ['poop', '2027-01-02 12:00', '18 days and 3 hours'],
  ])('after a %s at %s is %s', async (type, wallClock, expectedDuration) => {
    await logEventsAt(app, wallClock, [type]);

    expect((await loadSummary()).sinceLastPoop).toContain(`: ${expectedDuration} (`);
  });

  test('is marked when it contains a date with nothing logged', async () => {
    await logEventsAt(app, '2027-01-18 09:00', ['poop']);
    await logEventsAt(app, '2027-01-20 09:00', ['pee']);

    expect((await loadSummary()).sinceLastPoop).toContain(UNLOGGED_DATES_NOTICE);
  });

  test('is not marked when every date is logged, also before the 14 dates', async () => {
    await logEventsAt(app, '2027-01-03 09:00', ['poop']);
    for (let day = 4; day <= 20; day += 1) {
      await logEventsAt(app, `2027-01-${String(day).padStart(2, '0')} 09:00`, ['pee']);
    }

    expect((await loadSummary()).sinceLastPoop).not.toContain(UNLOGGED_DATES_NOTICE);
  });
});

describe('the longest gap of a summary that starts on January 7', () => {
  test.each([
    ['can start 7 days earlier', '2026-12-31', '11 days (Dec 31, 09:00 to Jan 11, 09:00)'],
    ['cannot start 8 days earlier', '2026-12-30', '2 days (Jan 11, 09:00 to Jan 13, 09:00)'],
  ])('%s', async (_description, previousPoopDate, expectedGap) => {
    for (const date of [previousPoopDate, '2027-01-11', '2027-01-13']) {
      await logEventsAt(app, `${date} 09:00`, ['poop']);
    }

    expect((await loadSummary()).longestGap).toContain(`: ${expectedGap}`);
  });
});

describe('the longest gap after a first poop on January 10', () => {
  beforeEach(() => logEventsAt(app, '2027-01-10 09:00', ['poop']));

  test('is unknown with one poop', async () => {
    expect((await loadSummary()).longestGap).toBe(localizer.t('healthSummary.noGap'));
  });

  test('lies between consecutive poops of any type', async () => {
    await logEventsAt(app, '2027-01-11 09:00', ['diaper_poop']);
    await logEventsAt(app, '2027-01-13 14:00', ['accident_poop']);
    await logEventsAt(app, '2027-01-14 09:00', ['poop']);

    expect((await loadSummary()).longestGap).toContain(
      '2 days and 5 hours (Jan 11, 09:00 to Jan 13, 14:00)',
    );
  });

  test('is marked when it contains a date with nothing logged', async () => {
    await logEventsAt(app, '2027-01-12 09:00', ['poop']);

    expect((await loadSummary()).longestGap).toContain(UNLOGGED_DATES_NOTICE);
  });

  test('is not marked when each of its dates is logged', async () => {
    await logEventsAt(app, '2027-01-11 09:00', ['dry_check']);
    await logEventsAt(app, '2027-01-12 09:00', ['poop']);

    expect((await loadSummary()).longestGap).not.toContain(UNLOGGED_DATES_NOTICE);
  });
});

describe('the notes', () => {
  beforeEach(async () => {
    await addNote('2027-01-06 20:00', 'Before the summary');
    await addNote('2027-01-07 08:00', 'Said it stings');
  });

  test('are left out unless the parent includes them', async () => {
    expect((await loadSummary({ includesNotes: false })).text).not.toContain('Said it stings');
  });

  test('are included by choice, only from the 14 dates', async () => {
    const { text } = await loadSummary({ includesNotes: true });

    expect(text).toContain('Jan 7, 08:00 · Pee · Said it stings');
    expect(text).not.toContain('Before the summary');
  });
});
