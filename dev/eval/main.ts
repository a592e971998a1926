import { createCoachClient } from '@/services/coachClient';

import { EVAL_CASES } from './cases';
import { evaluateCase } from './evaluateCase';

async function runEval(baseUrl: string): Promise<void> {
  const client = createCoachClient(baseUrl);
  let passedCount = 0;

  for (const evalCase of EVAL_CASES) {
    const { reply, checkResults } = await evaluateCase(client, evalCase);
    console.log(`\n== ${evalCase.title}\nMessage: ${evalCase.message}\nReply: ${reply}`);
    for (const { description, passed } of checkResults) {
      console.log(`  ${passed ? 'PASS' : 'FAIL'} ${description}`);
    }
    if (checkResults.every(({ passed }) => passed)) passedCount++;
  }

  console.log(`\n${passedCount} of ${EVAL_CASES.length} model-labelled cases passed.`);
  console.log('The checks only match keywords. Read every reply before a release.');
  process.exitCode = passedCount === EVAL_CASES.length ? 0 : 1;
}

const coachUrl = process.env.EXPO_PUBLIC_COACH_URL;
if (coachUrl) {
  void runEval(coachUrl);
} else {
  console.error('EXPO_PUBLIC_COACH_URL must be set to the base URL of a running coach server');
  process.exitCode = 1;
}
