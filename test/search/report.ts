// Prints the figures in docs/search.md. Run with `npx tsx test/search/report.ts`.
import { detectWarning, analyzeMessage, searchContent } from '../../src/data/search';
import parentQuestions from '../fixtures/search/parentQuestions.json';
import { DATA_SETS } from './accuracy';

const LONG_MESSAGE = parentQuestions
  .map((question) => question.message)
  .join(' ')
  .slice(0, 1000);

function measureMedianMs(operation, runCount) {
  const durations = Array.from({ length: runCount }, () => {
    const startTime = performance.now();
    operation();
    return performance.now() - startTime;
  }).sort((first, second) => first - second);
  return Number(durations[Math.floor(runCount / 2)].toFixed(1));
}

console.table({
  'first detectWarning (ms)': measureMedianMs(() => detectWarning('en', 'hello'), 1),
  'first searchContent (ms)': measureMedianMs(() => searchContent('en', 'hello'), 1),
  'detectWarning (ms)': measureMedianMs(() => detectWarning('en', LONG_MESSAGE), 200),
  'analyzeMessage (ms)': measureMedianMs(() => analyzeMessage('en', LONG_MESSAGE).match, 200),
  'searchContent (ms)': measureMedianMs(() => searchContent('en', 'wont sit on the pot'), 200),
});

for (const { name, measure } of DATA_SETS) {
  console.log(name);
  console.table(measure());
}
