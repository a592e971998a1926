import fc from 'fast-check';

import { redactChildName, restoreChildName } from '@/lib/childNameRedaction';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const FRAGMENTS = [..."aAsSé明か🦁 -'.*+()[]\\$", '\u0301', 'child', '[child]'];
const textArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 20 });
const nameArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 4 });

describe('redactChildName', () => {
  test.each([
    ['José', 'jose no quiere', '[child] no quiere'],
    ['Jose', 'JOSÉ no quiere', '[child] no quiere'],
    ['Jos\u00e9', 'Jose\u0301 no quiere', '[child] no quiere'],
    ['Jose\u0301', 'Jos\u00e9 no quiere', '[child] no quiere'],
    ['Søren', 'soren is dry', '[child] is dry'],
    ['Łukasz', 'Lukasz is dry', '[child] is dry'],
    ['Işıl', 'isil is dry', '[child] is dry'],
    ['Νίκος', 'Ο ΝΙΚΟΣ κλαίει', 'Ο [child] κλαίει'],
    ['مُحَمَّد', 'محمد يبكي', '[child] يبكي'],
  ])('ignores case and accents: %s in "%s"', (name, text, expected) => {
    expect(redactChildName(text, name)).toBe(expected);
  });

  test.each([
    ['Ana', 'Ana empieza mañana', '[child] empieza mañana'],
    ['Ana', 'Ana empieza man\u0303ana', '[child] empieza man\u0303ana'],
    ['Will', 'Will will not, he is unwilling', '[child] [child] not, he is unwilling'],
    ['J', 'J just peed', '[child] just peed'],
    ['Emma', 'le pot d’Emma', 'le pot d’[child]'],
    ['Emma', '(Emma),Emma😢Emma', '([child]),[child]😢[child]'],
    ['राम', 'राम रोम में आराम', '[child] रोम में आराम'],
  ])('matches whole words: %s in "%s"', (name, text, expected) => {
    expect(redactChildName(text, name)).toBe(expected);
  });

  test('includes a trailing s in the match', () => {
    expect(redactChildName('Daans potje', 'Daan')).toBe('[child] potje');
  });

  test.each([
    ['Mary Jo', "MARY's scared", "[child]'s scared"],
    ['Jean-Luc', 'Luc pleure', '[child] pleure'],
    ['Sam (Sammy)', 'Sammy and Sam', '[child] and [child]'],
    ['Leo🦁', 'Leo, our 🦁, peed', '[child], our [child], peed'],
  ])('matches each part of the name: %s in "%s"', (name, text, expected) => {
    expect(redactChildName(text, name)).toBe(expected);
  });

  test.each([
    ['Mary Jo', 'Mary Jo'],
    ['Mary Jo', 'maryjo'],
    ['Jean-Luc', 'Jean Luc'],
    ['A.J.', 'AJ'],
    ["D'Angelo", 'D’Angelo'],
    ['D’Angelo', 'Dangelo'],
  ])('uses one placeholder for the whole name: %s as "%s"', (name, text) => {
    expect(redactChildName(text, name)).toBe('[child]');
  });

  test('does not split a name at an apostrophe', () => {
    expect(redactChildName("I'd like help", "D'Angelo")).toBe("I'd like help");
  });

  test.each([
    ['小明', '我家小明不肯坐', '我家[child]不肯坐'],
    ['Leo', '我家Leo不肯坐', '我家[child]不肯坐'],
    ['かな', 'かなちゃんは元気がない', '[child]ちゃんは元気がない'],
    ['Leo', 'あーLeoが泣く', 'あー[child]が泣く'],
    ['민수', '민수가 울어요', '[child]가 울어요'],
    ['มะลิ', 'น้องมะลิไม่ยอม', 'น้อง[child]ไม่ยอม'],
    ['👧🏽', 'our👧🏽peed', 'our[child]peed'],
    ['❤️', 'our ❤ peed', 'our [child] peed'],
  ])('needs no spaces beside emoji or an unspaced script: %s in "%s"', (name, text, expected) => {
    expect(redactChildName(text, name)).toBe(expected);
  });

  test.each([
    ['.*', 'is .* ready', 'is [child] ready'],
    ['C++', 'C++ said ccc', '[child] said ccc'],
    ['(\\', 'is (\\ ready', 'is [child] ready'],
  ])('treats the name as text and not as a pattern: %s', (name, text, expected) => {
    expect(redactChildName(text, name)).toBe(expected);
  });

  test.each(['', '  ', '\u0301'])('returns the text unchanged for the blank name "%s"', (name) => {
    expect(redactChildName('is your child ready', name)).toBe('is your child ready');
  });

  test('preserves the text around the name', () => {
    const context = ' Cafe\u0301  İß œ\n👩‍👧 ❤️ ';

    expect(redactChildName(`${context}Zoë${context}`, 'Zoe')).toBe(`${context}[child]${context}`);
  });

  test('does not match inside a placeholder when the name is Child', () => {
    expect(redactChildName('[child] and Child', 'Child')).toBe('[child] and [child]');
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(textArbitrary, nameArbitrary, (text, name) => {
        const redactedText = redactChildName(text, name);

        expect(redactChildName(redactedText, name)).toBe(redactedText);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never lengthens a text when a placeholder counts as one character', () => {
    fc.assert(
      fc.property(textArbitrary, nameArbitrary, (text, name) => {
        const redactedText = redactChildName(text, name);

        expect(restoreChildName(redactedText, '_').length).toBeLessThanOrEqual(text.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('restoreChildName', () => {
  test('replaces every placeholder, in any case', () => {
    expect(restoreChildName('[Child] is fine. Hug [child].', 'Ana')).toBe('Ana is fine. Hug Ana.');
  });

  test('capitalizes the display name only at the start of a sentence', () => {
    expect(
      restoreChildName('[child] is fine. Hug [child]. [child] will learn.', 'your child'),
    ).toBe('Your child is fine. Hug your child. Your child will learn.');
  });

  test('inserts the name literally', () => {
    expect(restoreChildName('Hug [child].', '$&')).toBe('Hug $&.');
  });
});
