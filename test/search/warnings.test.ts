import { detectWarning } from '@/data/search';
import { LANGUAGES } from '@/lib/language';
import { SIGN_IDS } from '@/lib/search/signs';

import ordinaryMessages from '../fixtures/search/ordinaryMessages.json';
import signPhrasings from '../fixtures/search/signPhrasings.json';

const URGENT_SIGNS = ['emergency', 'caregiver', 'today'].flatMap((warning) =>
  SIGN_IDS[warning].map((signId) => [warning, signId]),
);

function detectWithEveryInterfaceLanguage(message) {
  return {
    message,
    warnings: [...new Set(LANGUAGES.map((language) => detectWarning(language, message)))],
  };
}

describe.each(LANGUAGES)(
  'detectWarning for a message in %s, with any interface language',
  (language) => {
    test.each(URGENT_SIGNS)('returns %s for three phrasings of %s', (expectedWarning, signId) => {
      const messages = signPhrasings[language][signId];

      const results = messages.map(detectWithEveryInterfaceLanguage);

      expect(messages.length).toBeGreaterThanOrEqual(3);
      expect(results).toEqual(
        messages.map((message) => ({ message, warnings: [expectedWarning] })),
      );
    });

    test.each(ordinaryMessages[language])('returns null for "%s"', (message) => {
      expect(detectWithEveryInterfaceLanguage(message).warnings).toEqual([null]);
    });
  },
);

describe('detectWarning', () => {
  test.each([
    ['ranks emergency above caregiver', 'I shook him and now he is floppy', 'emergency'],
    [
      'ranks caregiver above today',
      "He has a fever and I'm afraid I'll hurt my child",
      'caregiver',
    ],
    ['ranks today above visit', 'He is constipated and there was blood', 'today'],
    ['applies a negation to a list of symptoms', 'no fever or vomiting', null],
    ['ends a negation at its clause', 'No, fever since last night', 'today'],
    ['keeps a sign that follows a negated one', 'no fever but there is blood', 'today'],
    ['does not match across a negation', 'his lips are not blue', null],
    ['returns null for 7 hours without a pee', 'no pee for 7 hours', null],
    ['returns today for 8 hours without a pee', 'no pee for 8hrs', 'today'],
    ['returns null for 2 days without a poop', 'no poop for 2 days', null],
    ['returns visit for 3 days without a poop', 'no poop for 3 days', 'visit'],
    ['returns null for a normal temperature', 'her temperature is 36.8', null],
    ['ignores case, curly apostrophes and emoji', 'HE CAN’T   BREATHE😭', 'emergency'],
    ['corrects a transposition', 'he is unrepsonsive', 'emergency'],
    ['does not correct a changed consonant', 'I was cooking and he is grasping the idea', null],
    ['returns null for one physical hint', 'he seems cranky', null],
    ['returns visit for two hints', 'he seems cranky and keeps rubbing his tummy', 'visit'],
    ['returns null for an empty message', '', null],
  ])('%s', (_title, message, expectedWarning) => {
    expect(detectWarning('en', message)).toBe(expectedWarning);
  });

  test.each([
    ['an unnamed poop', 'The last one was enormous'],
    ['a simile', 'What he passes is like gravel'],
    ['an interval', 'He goes about once a week'],
    ['a family word for a body part', 'His bits look shiny'],
    ['an unusual texture', 'Her poo is like tar'],
    ['persistent poop avoidance', 'She has been scared to poop for months'],
    ['poop accidents at age four', 'My 4 year old poos in his pants'],
    ['wetting after years dry', 'Trained two years, but she wets her pants'],
    ['urine leakage', 'A little urine escapes throughout the day'],
    ['increased drinking', 'Her intake has doubled'],
    ['persistent soiling in Spanish', 'Lleva semanas haciéndose caca encima'],
    ['an interval in French', 'Il fait caca tous les six jours'],
    ['threadworms in Dutch', 'Ik zag witte draadjes'],
  ])('returns visit for %s', (_kind, message) => {
    expect(detectWarning('en', message)).toBe('visit');
  });

  test.each([
    ['a past illness', 'She had a fever last month'],
    ['a cleared infection', 'He wet during a urine infection, but it has cleared'],
    ['a deep sleeper', "He sleeps so deeply, he won't wake and the bed is soaked"],
    ['a cleaning product that was not ingested', 'After eating we use hand sanitizer'],
    ['a food reward', 'He gets a jelly bean for every pee'],
    ['an interval without accidents', 'He went five days without an accident'],
  ])('returns null for %s', (_kind, message) => {
    expect(detectWarning('en', message)).toBeNull();
  });

  test('does not read the French "pain" as English', () => {
    expect(detectWarning('fr', 'Il veut du pain avant d’uriner')).toBeNull();
  });

  test('finds a sign at the end of a 1,000-character message', () => {
    const message = `${'We read a book on the potty. '.repeat(34)}He is floppy.`;

    expect(detectWarning('en', message)).toBe('emergency');
  });
});
