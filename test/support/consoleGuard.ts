import { format } from 'node:util';

// The test renderer has no native views, so the bottom sheet finds no handle for its ScrollView.
const TEST_RENDERER_WARNING = "Couldn't find the scrollable node handle id!";

let messages: string[] = [];
let expectedPatterns: RegExp[] = [];

/** Declares that the current test logs at least one error that matches `pattern`. */
export function expectConsoleError(pattern: RegExp) {
  expectedPatterns.push(pattern);
}

function recordMessage(...values: unknown[]) {
  if (values[0] !== TEST_RENDERER_WARNING) messages.push(format(...values));
}

function assertExpectedMessages() {
  const failures = [
    ...messages
      .filter((message) => !expectedPatterns.some((pattern) => pattern.test(message)))
      .map((message) => `Unexpected console output: ${message}`),
    ...expectedPatterns
      .filter((pattern) => !messages.some((message) => pattern.test(message)))
      .map((pattern) => `Expected a console error that matches ${pattern}, received none`),
  ];
  messages = [];
  expectedPatterns = [];
  if (failures.length > 0) throw new Error(failures.join('\n\n'));
}

/** Fails each test that logs an error or a warning without calling `expectConsoleError`. */
export function installConsoleGuard() {
  // Assigned rather than spied on, so that jest.restoreAllMocks cannot remove the guard.
  console.error = recordMessage;
  console.warn = recordMessage;
  afterEach(assertExpectedMessages);
}
