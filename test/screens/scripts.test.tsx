import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { getContent } from '@/data/content';

import { expectConsoleError } from '../support/consoleGuard';
import { createFamilyPhone, failWrites } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getHeading,
  pressControl,
  relaunchApp,
  renderApp,
  renderAppWithFamily,
} from '../support/renderApp';
import {
  expectContentLines,
  getEnglishScript,
  listAnnouncements,
  listHeadings,
  listLabels,
  SAVE_ERROR_TITLE,
} from '../support/screenText';

const SEARCH_LABEL = 'Search scripts and guides';

describe('library', () => {
  test('lists the nine categories', async () => {
    await renderAppWithFamily('/scripts');

    for (const name of [
      'Refusing to sit',
      'Asking for a diaper',
      'Holding pee',
      'Accidents',
      'Fear of pooping',
      'Night routines',
      'Regression',
      'Public restrooms',
      'Outings',
    ]) {
      expect(getControl(name)).toBeOnTheScreen();
    }
  });

  test('opens each script and guide with no Markdown or placeholder left in its text', async () => {
    const { scripts, guides } = getContent('en');
    await renderAppWithFamily('/scripts');

    for (const { title } of [...scripts, ...guides]) {
      await pressControl(title);
      expect(listHeadings()[0]).toBe(title);
      expect(screen.queryAllByText(/\*\*|\{\{/)).toHaveLength(0);
      await pressControl('Back');
    }
  });

  test('a script’s medical advice links to the pediatrician guide', async () => {
    await renderAppWithFamily('/script/fear_of_pooping');
    expectContentLines(getEnglishScript('fear_of_pooping').pediatrician);

    await pressControl('See all warning signs');

    expect(getHeading('When to call the pediatrician')).toBeOnTheScreen();
  });
});

describe('favorites', () => {
  test('a favorite is marked in the library after a restart', async () => {
    const phone = await renderAppWithFamily('/script/outings');

    await pressControl('Add to favorites');
    await relaunchApp(phone, '/scripts');

    expect(listLabels(/, favorite$/)).toEqual(['Outings, favorite']);
  });

  test('a removed favorite loses its mark', async () => {
    const phone = await createFamilyPhone();
    await phone.actions.setFavorite('outings', true);
    await renderApp(phone, '/scripts');

    await pressControl('Outings, favorite');
    await pressControl('Remove from favorites');
    await pressControl('Back');

    expect(listLabels(/^Outings/)).toEqual(['Outings']);
  });

  test('a failed write shows an error and adds no favorite', async () => {
    failWrites(await renderAppWithFamily('/script/outings'));

    await pressControl('Add to favorites');

    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    expect(getControl('Add to favorites')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const UNMATCHED_QUERY = 'xylophone';

  async function searchScripts(query: string) {
    await renderAppWithFamily('/scripts');
    await enterText(SEARCH_LABEL, query);
  }

  /** A result's label is its title and its summary, which is a sentence. */
  function listResultLabels() {
    return listLabels(/, .+[.?]$/);
  }

  test('a query in capitals with a typo opens its script', async () => {
    await searchScripts('PUBLIC RESTROMS');

    await pressControl(/^Public restrooms, /);

    expect(getHeading('Public restrooms')).toBeOnTheScreen();
  });

  test('a symptom puts the pediatrician guide first', async () => {
    await searchScripts('there is blood in her pee');

    expect(listResultLabels()[0]).toMatch(/^When to call the pediatrician/);
  });

  test('the result count is announced', async () => {
    await searchScripts('poop');

    expect(listAnnouncements()).toEqual([`${listResultLabels().length} results`]);
  });

  test('Clear search restores the library', async () => {
    await searchScripts(UNMATCHED_QUERY);

    await pressControl('Clear search');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(getHeading('For you')).toBeOnTheScreen();
  });

  test('the no-results state offers an example that has results', async () => {
    await searchScripts(UNMATCHED_QUERY);
    expect(getHeading('Nothing matches that')).toBeOnTheScreen();

    await pressControl('scared to poop');

    expect(listResultLabels()[0]).toMatch(/^Fear of pooping/);
  });

  test('the no-results state passes the query to the coach as a draft', async () => {
    await searchScripts(UNMATCHED_QUERY);

    await pressControl('Ask the coach');

    expect(screen.getByLabelText('Message to the coach')).toHaveDisplayValue(UNMATCHED_QUERY);
  });
});

describe('guides', () => {
  test('the pediatrician guide has three tiers, most urgent first', async () => {
    await renderAppWithFamily('/guide/pediatrician');

    expect(listHeadings().slice(1, 4)).toEqual([
      'Get emergency care now',
      'Call today',
      'Book a visit',
    ]);
  });

  test.each([
    ['pediatrician', 'Summary for the pediatrician', 'Potty log for Mia'],
    ['caregivers', 'Caregiver brief', 'Helping Mia with the potty'],
    ['taking_a_break', 'Take a break', 'Take a break?'],
  ])('the %s guide opens %s', async (id, name, expectedHeading) => {
    await renderAppWithFamily(`/guide/${id}`);

    await pressControl(name);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});

test('a search for an emergency sign shows the emergency card', async () => {
  await renderAppWithFamily('/scripts');

  await enterText('Search scripts and guides', 'green vomit hard to wake');

  expect(getHeading('Get emergency care now')).toBeOnTheScreen();
});

describe('phone numbers', () => {
  function openTemperGuide(regionCode: string | null) {
    return renderAppWithFamily('/guide/temper', { deviceSettings: { regionCode } });
  }

  test('the temper guide dials 911 and Childhelp in the US', async () => {
    Linking.openURL.mockResolvedValue(undefined);
    await openTemperGuide('US');

    await pressControl('Call 911');
    await pressControl('Childhelp: 1-800-422-4453');

    expect(Linking.openURL.mock.calls).toEqual([['tel:911'], ['tel:1-800-422-4453']]);
  });

  test.each([
    ['GB', 'Call 999'],
    ['NL', 'Call 112'],
  ])('the temper guide in region %s has "%s" and no Childhelp', async (regionCode, label) => {
    await openTemperGuide(regionCode);

    expect(getControl(label)).toBeOnTheScreen();
    expect(screen.queryAllByText(/911|Childhelp/)).toHaveLength(0);
  });

  test.each(['JP', null])('the temper guide shows no number for region %s', async (regionCode) => {
    await openTemperGuide(regionCode);

    expect(screen.getByText(/call your local emergency number now/)).toBeOnTheScreen();
    expect(screen.queryAllByText(/911|4453/)).toHaveLength(0);
  });

  test('a phone that cannot dial shows an error', async () => {
    expectConsoleError(/Unable to open URL/);
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await openTemperGuide('US');

    await pressControl('Call 911');

    expect(screen.getByText('Couldn’t open that')).toBeOnTheScreen();
  });
});
