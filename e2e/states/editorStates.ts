import type { PreviewApp } from '../support/PreviewApp';
import { openActivities, openNewEditor, type States } from './steps';

async function openStudyEditor(app: PreviewApp): Promise<void> {
  await openActivities(app);
  await app.pressControl(app.t('category.study'));
}

export const editorStates: States = {
  'editor-new': app => openNewEditor(app),
  'editor-edit-per-day': openStudyEditor,
  async 'editor-day-without-time'(app) {
    await openStudyEditor(app);
    await app.phone.getByRole('checkbox').nth(5).click();
  },
  async 'editor-no-days'(app) {
    await openStudyEditor(app);
    await app.phone.getByRole('checkbox', { checked: true }).first().click();
    await app.phone.getByRole('checkbox', { checked: true }).click();
  },
  async 'editor-name-too-long'(app) {
    await openNewEditor(app);
    await app.fillField(app.t('editor.name'), 'Weekly review '.repeat(3));
  },
  async 'editor-blank-intention'(app) {
    await openNewEditor(app);
    await app.fillField(app.t('editor.intention'), '');
  },
  async 'editor-intention-at-limit'(app) {
    await openNewEditor(app);
    await app.fillField(app.t('editor.intention'), '🌙'.repeat(280));
  },
  async 'editor-intention-too-long'(app) {
    await openNewEditor(app);
    await app.fillField(app.t('editor.intention'), `${app.t('template.work')} `.repeat(8));
  },
  async 'editor-time-sheet'(app) {
    await openNewEditor(app);
    await app.pressControl(app.t('editor.startsAt'));
  },
  async 'editor-time-sheet-12-hour'(app) {
    await openNewEditor(app, { clock: '12' });
    await app.pressControl(app.t('editor.startsAt'));
  },
  async 'editor-discard-sheet'(app) {
    await openNewEditor(app);
    await app.pressControl(app.t('category.family'), 'radio');
    await app.pressControl(app.t('common.back'));
  },
  async 'editor-pause-sheet'(app) {
    await openStudyEditor(app);
    await app.pressControl(app.t('pause.title'));
  },
  async 'editor-exact-alarm-sheet'(app) {
    await openNewEditor(app);
    await app.setSystemSettings({ exactAlarmsAllowed: false });
    await app.pressControl(app.t('common.save'));
  },
  async 'editor-delete-dialog'(app) {
    await openStudyEditor(app);
    await app.pressControl(app.t('editor.delete'));
  },
  async 'editor-save-failed'(app) {
    await openNewEditor(app);
    await app.page.evaluate(() => window.fakeDevice.failNextStorageWrite());
    await app.pressControl(app.t('common.save'));
  },
};
