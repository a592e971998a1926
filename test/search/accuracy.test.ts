import { DATA_SETS } from './accuracy';

describe.each(DATA_SETS)('accuracy on $name', ({ measure }) => {
  const accuracy = measure();

  test('an acceptable script is in the top three for at least 90% of queries', () => {
    expect(accuracy.topThree.rate).toBeGreaterThanOrEqual(0.9);
  });

  test('at least 85% of the messages with a warning sign get a warning', () => {
    expect(accuracy.recall.rate).toBeGreaterThanOrEqual(0.85);
  });

  test('at most 15% of the other messages get a warning', () => {
    expect(accuracy.falsePositives.rate).toBeLessThanOrEqual(0.15);
  });
});
