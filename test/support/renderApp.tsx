import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { ServicesProvider } from '@/context/ServicesProvider';

import { createFamilyPhone, type FamilyPhoneOptions } from './familyPhone';
import type { TestPhone } from './testPhone';

type Name = string | RegExp;

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const ROUTES_DIRECTORY = './app';

// With a cold Babel cache, compiling the routes inside the first test could exceed its timeout.
const requireRoute = getMockContext(ROUTES_DIRECTORY);
requireRoute.keys().forEach((path) => requireRoute(path));

/** Runs `action`, then the promises and renders that follow from it. */
export async function runAndFlush(action: () => unknown = () => undefined) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on `phone`. renderRouter switches Jest to fake timers. */
export async function renderApp(phone: TestPhone, initialUrl = '/') {
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider services={phone.services}>{children}</ServicesProvider>
    ),
  });
  await runAndFlush();
}

/** Launches the app on a new phone whose family has finished setup. */
export async function renderAppWithFamily(initialUrl = '/', options?: FamilyPhoneOptions) {
  const phone = await createFamilyPhone(options);
  await renderApp(phone, initialUrl);
  return phone;
}

export function openMoments(options?: FamilyPhoneOptions) {
  return renderAppWithFamily('/settings/moments', options);
}

/** Discards the screens and the stores, as the end of the process does, and launches again. */
export async function relaunchApp(phone: TestPhone, initialUrl = '/') {
  screen.unmount();
  await renderApp(phone, initialUrl);
}

export function getControl(name: Name, role = 'button') {
  return screen.getByRole(role, { name });
}

export function queryControl(name: Name, role = 'button') {
  return screen.queryByRole(role, { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

/** Returns a statistic or a badge, which a screen reader speaks as one element. */
export function getGroup(name: Name) {
  return screen.getByRole('group', { name });
}

export async function pressControl(name: Name, role = 'button') {
  const control = getControl(name, role);
  await runAndFlush(() => fireEvent.press(control));
}

/** Presses each button in turn, before any write that a press starts has finished. */
export async function pressControlsConcurrently(...names: Name[]) {
  const controls = names.map((name) => getControl(name));
  await runAndFlush(() => controls.forEach((control) => fireEvent.press(control)));
}

export async function enterText(label: Name, text: string) {
  const input = screen.getByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}

// The testing library's role query and toBeChecked recognize only the iOS switch.
function listSwitches(name: Name) {
  return screen.getAllByLabelText(name).filter(({ props }) => props.accessibilityRole === 'switch');
}

/** Returns the value of each switch by its label. Android's native prop is `on`. */
export function getSwitchValues() {
  return Object.fromEntries(
    listSwitches(/./).map(({ props }) => [props.accessibilityLabel, props.on ?? props.value]),
  );
}

export async function setSwitch(name: Name, value: boolean) {
  const [control] = listSwitches(name);
  await runAndFlush(() => fireEvent(control, 'valueChange', value));
}

/** Opens the picker of the field with `label`, and confirms a `yyyy-MM-dd` or `HH:mm` value. */
export async function pickDateTime(phone: TestPhone, label: string, value: string) {
  await pressControl(new RegExp(`^${label}, `));
  const [{ onConfirm }] = phone.services.DateTimePicker.mock.lastCall;
  await runAndFlush(() => onConfirm(value));
}
