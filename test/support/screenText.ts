import { screen } from 'expo-router/testing-library';

import { getContent } from '@/data/content';
import { getDayCard, getScript, type ScriptId } from '@/lib/content';
import type { DayVariant } from '@/types';

import { recordAnnouncement } from './announcements';
import { normalizeSpaces } from './normalizeSpaces';
import type { TestPhone } from './testPhone';

export const EMPTY_LOG_MESSAGE = 'No events yet — tap Pee or Poop on Today when it happens.';
export const SAVE_ERROR_TITLE = 'Couldn’t save that';

export function getEnglishCard(dayIndex: number, variant: DayVariant = 'standard') {
  return getDayCard(getContent('en'), { dayIndex, variant });
}

export function getEnglishScript(id: ScriptId) {
  return getScript(getContent('en'), id);
}

/** Asserts that each line of bundled content shows without its Markdown, with Mia's name. */
export function expectContentLines(lines: string[]) {
  for (const line of lines) {
    const text = line.replaceAll('**', '').replaceAll('{{name}}', 'Mia');
    expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
  }
}

/** Returns the accessibility labels that match `pattern`, in screen order. */
export function listLabels(pattern: RegExp) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => normalizeSpaces(props.accessibilityLabel ?? props['aria-label']));
}

/** Returns the timeline's rows as `type, time, place · note`. */
export function listEventLabels() {
  return listLabels(/^[^,]+, \d+:\d\d[^,]*, (Home|Out)/);
}

export function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

export function listAnnouncements() {
  return recordAnnouncement.mock.calls.map(([text]) => text);
}

export function getSharedText({ services }: TestPhone) {
  expect(services.shareText).toHaveBeenCalledTimes(1);
  return normalizeSpaces(services.shareText.mock.lastCall[0]);
}

export function getPrintedHtml({ services }: TestPhone) {
  expect(services.printHtml).toHaveBeenCalledTimes(1);
  return services.printHtml.mock.lastCall[0];
}
