import type { SystemSettingValues } from '@test/fakes/deviceState';

import type { PreviewApp } from '../support/PreviewApp';

/** Each entry brings a new page to the state that its key names. */
export type States = Record<string, (app: PreviewApp) => Promise<unknown>>;

export async function openNewEditor(app: PreviewApp, parameters = {}): Promise<void> {
  await app.open({ data: 'empty', ...parameters });
  await app.pressControl(app.t('activities.add'));
}

export async function openActivities(app: PreviewApp): Promise<void> {
  await app.open();
  await app.pressControl(app.t('activities.title'), 'tab');
}

export async function openSettings(
  app: PreviewApp,
  systemSettings: Partial<SystemSettingValues> = {},
): Promise<void> {
  await app.open();
  await app.setSystemSettings(systemSettings);
  await app.pressControl(app.t('settings.title'), 'tab');
}

export async function openSettingsRow(
  app: PreviewApp,
  rowName: string,
  systemSettings: Partial<SystemSettingValues> = {},
): Promise<void> {
  await openSettings(app, systemSettings);
  await app.pressControl(rowName);
}
