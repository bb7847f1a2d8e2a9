import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Activity } from '@/entities/activity';
import type { Settings } from '@/entities/settings';
import { getTranslator, LOCALE_INFO } from '@/shared/i18n';
import { buildUserData } from '@test/builders';
import type { SystemSettingValues } from '@test/fakes/deviceState';

/** A Friday whose verse is short. */
const DEFAULT_NOW = '2027-03-12T15:37:43Z';

export type AppSettings = Pick<Settings, 'locale' | 'theme' | 'appearance'>;

/** Drives the app in the browser preview, in any language. */
export class PreviewApp {
  readonly t: TFunction;
  readonly phone: Locator;

  constructor(
    readonly page: Page,
    readonly settings: AppSettings,
  ) {
    this.t = getTranslator(settings.locale);
    this.phone = page.getByRole('main');
  }

  /** Without a `data` parameter the app starts at first launch. */
  async open(parameters: Record<string, string> = { data: 'sample' }): Promise<void> {
    await this.page.goto(
      `/?${new URLSearchParams({ now: DEFAULT_NOW, ...this.settings, ...parameters })}`,
    );
    await this.phone.getByRole('heading').first().waitFor();
  }

  async openWithActivities(
    activities: Activity[],
    settings: Partial<Settings> = {},
  ): Promise<void> {
    await this.open({ data: 'empty' });
    const userData = buildUserData({ activities, settings: { ...this.settings, ...settings } });
    await this.page.evaluate(data => window.fakeDevice.seedUserData(data), userData);
  }

  /** Finds a control whose accessible name starts with `name`. */
  findControl(name: string, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
    return this.phone.getByRole(role, { name: new RegExp(`^${escapedName}`) }).first();
  }

  async pressControl(...parameters: Parameters<PreviewApp['findControl']>): Promise<void> {
    await this.findControl(...parameters).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.findControl(label, 'textbox').fill(text);
  }

  /** Drags the row of `name` toward the start side. */
  async swipeRow(name: string): Promise<void> {
    const row = this.findControl(name);
    await row.hover();
    const { x, y, width, height } = await row.evaluate(element => element.getBoundingClientRect());
    const distance = LOCALE_INFO[this.settings.locale].direction === 'rtl' ? 110 : -110;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  async pickFile(buttonName: string, content: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressControl(buttonName);
    await (
      await chooser
    ).setFiles({ name: 'nawa.json', mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  setSystemSettings(changes: Partial<SystemSettingValues>): Promise<void> {
    return this.page.evaluate(values => window.fakeDevice.setSystemSettings(values), changes);
  }

  advanceClockTo(instant: string): Promise<void> {
    return this.page.evaluate(value => window.fakeDevice.advanceClockTo(value), instant);
  }
}
