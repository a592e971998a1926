import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesProvider } from '@/context/ServicesProvider';

import { createTestPhone, setUpFamily, type TestPhone } from './testPhone';

/** Runs `action`, then the promises and renders that follow from it. */
export async function runAndFlush(action: () => unknown = () => undefined) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Launches the real routes on `phone`. renderRouter switches Jest to fake timers. */
export async function renderApp(phone: TestPhone, initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider services={phone.services}>{children}</ServicesProvider>
    ),
  });
  await runAndFlush();
}

/** Launches the app on a new phone whose family has finished setup. */
export async function renderAppWithFamily(initialUrl = '/') {
  const phone = createTestPhone();
  await setUpFamily(phone);
  await renderApp(phone, initialUrl);
  return phone;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}
