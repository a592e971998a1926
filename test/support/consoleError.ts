let errorSpy: jest.SpyInstance | undefined;

afterEach(() => errorSpy?.mockRestore());

/** Silences `console.error` until the current test ends. */
export function spyOnConsoleError() {
  errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  return errorSpy;
}
