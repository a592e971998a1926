import { findMatchingContent } from '@/data/search';

describe('findMatchingContent', () => {
  test.each([
    ['en', 'She screams and refuses to sit on the potty.', 'refusing_to_sit'],
    ['es', 'Mi hijo moja la cama todas las noches.', 'night_routines'],
    ['fr', 'Elle réclame sa couche tous les jours.', 'asking_for_diaper'],
    ['nl', 'Hij is bang om te poepen.', 'fear_of_pooping'],
  ])('returns the matching script in %s', (language, message, expectedId) => {
    expect(findMatchingContent(language, message)).toEqual({ kind: 'script', id: expectedId });
  });

  test('returns the script for a symptom that has no keyword of its own', () => {
    expect(findMatchingContent('en', 'He goes about once a week').id).toBe('fear_of_pooping');
  });

  test('matches a long message that names neither the child nor the toilet', () => {
    const message = 'Sleeping bags are packed for a long weekend camping in a tent';

    expect(findMatchingContent('en', message).id).toBe('outings');
  });

  test('does not correct a short word to a keyword', () => {
    expect(findMatchingContent('en', 'Should I cave?')).toBeNull();
  });

  test('prefers a script to a guide that matches equally well', () => {
    expect(findMatchingContent('en', 'He has accidents at daycare').id).toBe('accidents');
  });

  test('returns a guide that matches clearly better', () => {
    expect(findMatchingContent('en', 'Should we use a sticker chart?')).toEqual({
      kind: 'guide',
      id: 'praise',
    });
  });

  test('returns the temper guide when an adult fears hurting the child', () => {
    expect(findMatchingContent('en', 'One more accident and I might hit him').id).toBe('temper');
  });

  test('does not return the pediatrician guide', () => {
    expect(findMatchingContent('en', 'Should I call her pediatrician?')).toBeNull();
  });

  test('returns null for an emergency', () => {
    expect(findMatchingContent('en', 'He wet the bed and had a seizure')).toBeNull();
  });

  test.each([
    ['en', 'thanks'],
    ['en', 'Good night!'],
    ['en', 'I need a new car'],
    ['es', 'muchas gracias'],
    ['fr', 'merci, bonne nuit'],
    ['nl', 'dank je wel'],
  ])('returns null for unrelated text (%s: "%s")', (language, message) => {
    expect(findMatchingContent(language, message)).toBeNull();
  });
});
