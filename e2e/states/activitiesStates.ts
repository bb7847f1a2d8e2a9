import { buildActivity, buildDailyActivities } from '@test/builders';

import { openActivities, type States } from './steps';

export const activitiesStates: States = {
  activities: openActivities,
  async 'activities-empty'(app) {
    await app.open({ data: 'empty' });
    await app.pressControl(app.t('activities.title'), 'tab');
  },
  async 'activities-paused-and-longest-names'(app) {
    await app.openWithActivities([
      buildActivity({ customName: 'Weekly planning with the whole team, too' }),
      buildActivity({ category: 'study', customName: 'قرآن کی تلاوت اور تفسیر کا مطالعہ (Zoom)' }),
      buildActivity({ category: 'family', customName: 'পরিবারের সঙ্গে রাতের খাবার' }),
      buildActivity({ category: 'sleep', pausedUntil: '2027-03-22' }),
    ]);
    await app.pressControl(app.t('activities.title'), 'tab');
  },
  async 'activities-50-rows-and-limit'(app) {
    await app.openWithActivities(buildDailyActivities(50));
    await app.pressControl(app.t('activities.title'), 'tab');
    await app.pressControl(app.t('activities.add'));
  },
  async 'activities-undo'(app) {
    const name = app.t('category.work');
    await openActivities(app);
    await app.swipeRow(name);
    await app.pressControl(app.t('activities.deleteLabel', { name }));
  },
};

/** A swiped row lies partly outside the screen by design, so the layout tests leave it out. */
export const swipeStates: States = {
  async 'activities-swiped'(app) {
    await openActivities(app);
    await app.swipeRow(app.t('category.study'));
  },
};
