import { analyzeMessage } from '@/data/search';

describe('analyzeMessage', () => {
  test.each([
    ['en', 'She screams and refuses to sit on the potty.', 'refusing_to_sit'],
    ['es', 'Mi hijo moja la cama todas las noches.', 'night_routines'],
    ['fr', 'Elle réclame sa couche tous les jours.', 'asking_for_diaper'],
    ['nl', 'Hij is bang om te poepen.', 'fear_of_pooping'],
  ])('returns the matching script in %s', (language, message, expectedId) => {
    expect(analyzeMessage(language, message).match).toEqual({ kind: 'script', id: expectedId });
  });

  test('returns the script for a symptom that has no keyword of its own', () => {
    expect(analyzeMessage('en', 'He goes about once a week').match.id).toBe('fear_of_pooping');
  });

  test('matches a long message that names neither the child nor the toilet', () => {
    const message = 'Sleeping bags are packed for a long weekend camping in a tent';

    expect(analyzeMessage('en', message).match.id).toBe('outings');
  });

  test('does not correct a short word to a keyword', () => {
    expect(analyzeMessage('en', 'Should I cave?').match).toBeNull();
  });

  test('prefers a script to a guide that matches equally well', () => {
    expect(analyzeMessage('en', 'He has accidents at daycare').match.id).toBe('accidents');
  });

  test('returns a guide that matches clearly better', () => {
    expect(analyzeMessage('en', 'Should we use a sticker chart?').match).toEqual({
      kind: 'guide',
      id: 'praise',
    });
  });

  test('returns only the warning when an adult fears hurting the child', () => {
    expect(analyzeMessage('en', 'One more accident and I might hit him')).toEqual({
      warning: 'caregiver',
      match: null,
    });
  });

  test('does not return the pediatrician guide', () => {
    expect(analyzeMessage('en', 'Should I call her pediatrician?').match).toBeNull();
  });

  test('returns null for an emergency', () => {
    expect(analyzeMessage('en', 'He wet the bed and had a seizure').match).toBeNull();
  });

  test.each([
    ['en', 'thanks'],
    ['en', 'Good night!'],
    ['en', 'I need a new car'],
    ['es', 'muchas gracias'],
    ['fr', 'merci, bonne nuit'],
    ['nl', 'dank je wel'],
  ])('returns null for unrelated text (%s: "%s")', (language, message) => {
    expect(analyzeMessage(language, message).match).toBeNull();
  });
});
