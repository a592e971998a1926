import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getContent } from '@/data/content';
import { createTranslator } from '@/i18n/translator';
import type { Content } from '@/lib/content';
import type { Language } from '@/lib/language';
import type { TabName } from '@/lib/tabs';

import type { DevSettings } from '../../dev/devSettings';
import type { SampleFamily, SampleFamilyId } from '../../dev/samples/families';
import { LAUNCH_TIME } from './devices';

/** Matches `label` alone or followed by a comma, as in the "title, subtitle" of a list row. */
function buildNamePattern(label: string): RegExp {
  const source = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+');
  return new RegExp(`^${source}(,|$)`);
}

/** Operates the preview through its accessible roles and names, in one language. */
export class AppDriver {
  readonly t: TFunction;
  readonly content: Content;

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly fontScale = 1,
  ) {
    this.t = createTranslator(language);
    this.content = getContent(language);
  }

  /** Opens the app at LAUNCH_TIME. A reload keeps the dev settings that are stored by then. */
  async launch(settings: Partial<DevSettings> = {}): Promise<void> {
    const state = {
      clockOffsetMs: LAUNCH_TIME - Date.now(),
      fontScale: this.fontScale,
      ...settings,
    };
    await this.page.addInitScript((json) => {
      if (localStorage.getItem('devSettings') === null) localStorage.setItem('devSettings', json);
    }, JSON.stringify({ state }));
    await this.page.goto('/');
  }

  /** Opens Today with the data of `family`, and with notifications allowed. */
  async launchWithFamily(
    family: SampleFamilyId | SampleFamily,
    settings: Partial<DevSettings> = {},
  ): Promise<void> {
    await this.launch({ notificationPermission: 'granted', ...settings });
    await this.getButton(this.t('welcome.start')).waitFor();
    await this.page.evaluate((sample) => window.pipitDev.loadSampleFamily(sample), family);
    await this.getButton(this.t('quickLog.more')).waitFor();
  }

  async updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
    await this.page.evaluate((settings) => window.pipitDev.updateDevSettings(settings), changes);
  }

  /** Opens `path` as a deep link does. */
  async openLink(path: string): Promise<void> {
    await this.page.evaluate((href) => window.pipitDev.navigate(href), path);
  }

  getButton(label: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button', { name: buildNamePattern(label) }).first();
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name: this.t(`tabs.${name}`), exact: true });
  }

  getOption(label: string): Locator {
    return this.page.getByRole('radio', { name: label, exact: true });
  }

  async pressButton(label: string): Promise<void> {
    await this.getButton(label).click();
  }

  async pressDialogButton(label: string): Promise<void> {
    await this.getButton(label, this.page.getByRole('dialog')).click();
  }

  /** Taps the backdrop, at a corner that no sheet covers. */
  async closeDialog(): Promise<void> {
    const backdrop = this.getButton(this.t('common.close'), this.page.getByRole('dialog'));
    await backdrop.click({ position: { x: 4, y: 4 } });
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).click();
  }

  async selectOption(label: string): Promise<void> {
    await this.getOption(label).click();
  }

  async toggleSwitch(label: string): Promise<void> {
    await this.page.getByRole('switch', { name: label, exact: true }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Opens the picker of the button `label` and confirms `value`: `yyyy-MM-dd` or `HH:mm`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.pressButton(label);
    await this.page.getByRole('dialog').locator('input').fill(value);
    await this.pressDialogButton(this.t('common.done'));
  }

  async waitForText(text: string): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async waitForHeading(name: string): Promise<void> {
    await expect(this.page.getByRole('heading', { name, exact: true }).first()).toBeVisible();
  }

  async waitForDialog(name: string): Promise<void> {
    const heading = this.page.getByRole('dialog').getByRole('heading', { name, exact: true });
    await expect(heading).toBeInViewport();
  }
}
