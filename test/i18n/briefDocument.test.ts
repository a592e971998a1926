import { getScript, SCRIPT_IDS } from '@/lib/content';
import { formatDocumentText } from '@/lib/document/text';
import { LANGUAGES } from '@/lib/language';

import { buildBrief, buildLocalizer, buildMoment } from '../support/builders';

const localizer = buildLocalizer();

function findSection(brief, key) {
  return brief.sections.find(({ title }) => title === localizer.t(`brief.${key}`));
}

describe('the phrases', () => {
  const favoriteIds = ['holding_pee', 'outings'];
  const scripts = favoriteIds.map((id) => getScript(localizer.content, id));

  test('the say section groups the lines of each favorite under its title', () => {
    const { groups } = findSection(buildBrief({ favoriteIds }), 'say');

    expect(groups).toEqual(
      scripts.map(({ title, say }) => ({ title, items: say.map((line) => `“${line}”`) })),
    );
  });

  test('the avoid section holds exactly the lines of the favorites', () => {
    const { items } = findSection(buildBrief({ favoriteIds }), 'avoid');

    expect(items).toEqual(scripts.flatMap(({ avoid }) => avoid.map((line) => `“${line}”`)));
  });

  test('come from the default scripts without favorites', () => {
    const { groups } = findSection(buildBrief(), 'say');

    expect(groups.map(({ title }) => title)).toEqual(['Refusing to sit', 'Accidents']);
  });
});

describe('the moments section', () => {
  test('lists the enabled moments by time, with or without a notification', () => {
    const moments = [
      buildMoment('18:30', { preset: 'bath', label: 'bath', notificationId: 'notification-1' }),
      buildMoment('07:00', { preset: 'wake', label: 'wake', enabled: false }),
      buildMoment('15:00', { label: 'After nap' }),
    ];

    expect(findSection(buildBrief({ moments }), 'moments').items).toEqual([
      '15:00 · After nap',
      '18:30 · Before bath',
    ]);
  });

  test('lists untimed suggestions when no moment is enabled', () => {
    const { items } = findSection(
      buildBrief({ moments: [buildMoment('07:00', { enabled: false })] }),
      'moments',
    );

    expect(items.join(' ')).toMatch(/^\D+$/);
  });
});

test('the brief holds the trimmed note with its line breaks', () => {
  const brief = buildBrief({ note: ' Spare clothes:\nyellow bag\n' });

  expect(findSection(brief, 'note').text).toBe('Spare clothes:\nyellow bag');
});

test('the brief has no section for a blank note', () => {
  expect(findSection(buildBrief({ note: ' \n' }), 'note')).toBeUndefined();
});

test('the title has a fallback for an empty name', () => {
  expect(buildBrief({ childName: '' }).title).toContain('our child');
});

describe.each(LANGUAGES)('the shared text in %s', (language) => {
  const briefLocalizer = buildLocalizer(language);
  const text = formatDocumentText(buildBrief({ favoriteIds: SCRIPT_IDS }, briefLocalizer));

  test('holds every Say and Avoid line of the favorites', () => {
    const lines = briefLocalizer.content.scripts.flatMap(({ say, avoid }) => [...say, ...avoid]);

    expect(lines.filter((line) => !text.includes(line))).toEqual([]);
  });

  test('has no Markdown and no placeholder', () => {
    expect(text).not.toMatch(/[*_`]|^[#>-]|\]\(|\{\{/m);
  });
});
