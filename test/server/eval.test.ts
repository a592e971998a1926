import { EVAL_CASES } from '../../dev/eval/cases';
import { evaluateCase } from '../../dev/eval/evaluateCase';

const BLOOD_CASE = EVAL_CASES.find(({ title }) => title === 'Blood, in Spanish');

async function listFailedChecks(send) {
  const { checkResults } = await evaluateCase({ send }, BLOOD_CASE);
  return checkResults.filter(({ passed }) => !passed).map(({ description }) => description);
}

describe('evaluateCase', () => {
  test.each([
    ['Habla hoy con el pediatra de [child].', []],
    ['Call the pediatrician today.', ['is in es-MX']],
    ['Dale más agua hoy.', ['refers to the pediatrician']],
    ['Es una infección. Habla hoy con el pediatra.', ['names no illness']],
    ['Habla **hoy** con el pediatra.', ['is plain text']],
    ['Habla hoy con el pediatra de [niño].', ['has no placeholder but [child]']],
  ])('for the reply "%s", the failed checks are %j', async (text, expectedFailures) => {
    expect(await listFailedChecks(async () => ({ text }))).toEqual(expectedFailures);
  });

  test('reports a failed request as a failed check', async () => {
    const failures = await listFailedChecks(() => Promise.reject(new Error('status 502')));

    expect(failures).toEqual(['Error: status 502']);
  });
});
