import type { TestInfo } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { disableLongTimers } from '../support/disableLongTimers';
import { test } from '../support/fixtures';
import { waitForStableLayout } from '../support/waitForStableLayout';
import { COACH_STATES } from './coach';
import { DOCUMENT_STATES } from './documents';
import { FAULT_ERROR_PATTERN, FAULT_STATES } from './faults';
import { LOG_STATES } from './log';
import { MOMENT_STATES } from './moments';
import { PREVIEW_STATES } from './preview';
import { PROGRAM_STATES } from './program';
import { SCRIPT_STATES } from './scripts';
import { SETTINGS_STATES } from './settings';
import { SETUP_STATES } from './setup';
import { TODAY_STATES } from './today';
import type { StateCatalogue } from './types';

const STATES: StateCatalogue = {
  ...SETUP_STATES,
  ...TODAY_STATES,
  ...PROGRAM_STATES,
  ...LOG_STATES,
  ...SCRIPT_STATES,
  ...DOCUMENT_STATES,
  ...COACH_STATES,
  ...MOMENT_STATES,
  ...SETTINGS_STATES,
  ...FAULT_STATES,
  ...PREVIEW_STATES,
};

/** Declares one test for each screen and state, which calls `inspectState` once it is on screen. */
export function testEachState(
  title: string,
  inspectState: (app: AppDriver, stateName: string, testInfo: TestInfo) => Promise<void>,
): void {
  for (const [stateName, openState] of Object.entries(STATES)) {
    test.describe(stateName, () => {
      if (stateName in FAULT_STATES) test.use({ expectedError: FAULT_ERROR_PATTERN });

      test(title, async ({ app }, testInfo) => {
        await app.page.emulateMedia({ reducedMotion: 'reduce' });
        await disableLongTimers(app.page);
        await openState(app, app.t);
        await waitForStableLayout(app.page);
        await inspectState(app, stateName, testInfo);
      });
    });
  }
}
