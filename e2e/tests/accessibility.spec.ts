import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { testEachState } from '../catalogue/testEachState';

testEachState('has no serious or critical axe finding', async ({ page }) => {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode opens no second page for each scan. It skips only cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings).toEqual([]);
});
