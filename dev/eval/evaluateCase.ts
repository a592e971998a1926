import type { CoachClient } from '@/services/coachClient';

import type { EvalCase } from './cases';
import { createCommonChecks } from './checks';

interface CaseResult {
  reply: string;
  checkResults: { description: string; passed: boolean }[];
}

/** Sends one case and checks its reply. A failed request is a failed check. */
export async function evaluateCase(
  client: CoachClient,
  { message, history = [], language, checks }: EvalCase,
): Promise<CaseResult> {
  try {
    const { text } = await client.send({ message, history, ageYears: 3, programDay: 4, language });
    const checkResults = [...checks, ...createCommonChecks(language)].map((check) => ({
      description: check.description,
      passed: check.test(text),
    }));
    return { reply: text, checkResults };
  } catch (error) {
    return { reply: '', checkResults: [{ description: String(error), passed: false }] };
  }
}
