import { getGuide, getScript, type GuideId, type ScriptId } from '@/lib/content';

import type { AppDriver } from './AppDriver';

/** Starts on Welcome and ends on the moments step. */
export async function completeChildSetup(app: AppDriver, childName: string): Promise<void> {
  await app.pressButton(app.t('welcome.start'));
  await app.fillField(app.t('child.nameLabel'), childName);
  await app.selectOption(app.t('child.age', { count: 3 }));
  await app.pressButton(app.t('setup.continue'));
  await app.waitForHeading(app.t('setup.momentsTitle'));
}

/** Starts on Welcome and ends on Today. */
export async function completeSetup(app: AppDriver, childName: string): Promise<void> {
  await completeChildSetup(app, childName);
  await app.pressButton(app.t('setup.finish'));
  await app.getButton(app.t('quickLog.more')).waitFor();
}

/** Starts on Today. */
export async function openSettingsRow(app: AppDriver, title: string): Promise<void> {
  await app.pressButton(app.t('settings.title'));
  await app.waitForHeading(app.t('settings.title'));
  await app.pressButton(title);
}

export async function openWeekly(app: AppDriver): Promise<void> {
  await app.openTab('log');
  await app.selectOption(app.t('log.weekly'));
  await app.waitForText(app.t('weekly.lastPoop'));
}

export async function openHealthSummary(app: AppDriver): Promise<void> {
  await openWeekly(app);
  await app.pressButton(app.t('healthSummary.title'));
  await app.waitForText(app.t('healthSummary.documentFooter'));
}

export async function openEventForm(app: AppDriver): Promise<void> {
  await app.openTab('log');
  await app.pressButton(app.t('log.addPastEvent'));
  await app.waitForHeading(app.t('log.addPastEvent'));
}

export async function openScript(app: AppDriver, id: ScriptId): Promise<void> {
  const { title } = getScript(app.content, id);
  await app.openTab('scripts');
  await app.pressButton(title);
  await app.waitForHeading(title);
}

export async function openGuide(app: AppDriver, id: GuideId): Promise<void> {
  const { title } = getGuide(app.content, id);
  await app.openTab('scripts');
  await app.pressButton(title);
  await app.waitForHeading(title);
}

export async function searchScripts(app: AppDriver, query: string): Promise<void> {
  await app.openTab('scripts');
  await app.page.getByRole('searchbox').fill(query);
  await app.page
    .getByRole('heading', { name: app.t('scripts.guidesTitle'), exact: true })
    .waitFor({ state: 'hidden' });
}

export async function openBrief(app: AppDriver): Promise<void> {
  await app.openTab('scripts');
  await app.pressButton(app.t('brief.title'));
  await app.waitForText(app.t('brief.previewLabel'));
}

/** Starts on Coach. */
export async function sendCoachMessage(app: AppDriver, text: string): Promise<void> {
  await app.fillField(app.t('coach.inputLabel'), text);
  await app.pressButton(app.t('coach.send'));
}
