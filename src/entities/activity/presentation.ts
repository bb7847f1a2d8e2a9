import type { TFunction } from 'i18next';

import type { IconName } from '@/shared/theme';

import type { Activity, ActivityDraft, Category } from './activity';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  work: 'briefcase',
  study: 'book-open',
  training: 'zap',
  family: 'users',
  sleep: 'bed',
  prayerTime: 'moon',
  other: 'leaf',
};

export type ActivityNameFields = Pick<Activity, 'category' | 'customName'>;

export function getActivityName(activity: ActivityNameFields, t: TFunction): string {
  return activity.customName?.trim() || t(`category.${activity.category}`);
}

export function getIntentionTemplate(category: Category, t: TFunction): string {
  return t(`template.${category}`);
}

/** Returns the user's own text unchanged, or the template in the language of `t`. */
export function getIntentionText(activity: ActivityDraft, t: TFunction): string {
  return activity.usesTemplate
    ? getIntentionTemplate(activity.category, t)
    : activity.intentionText;
}

export function formatLead(leadMinutes: number, t: TFunction): string {
  return leadMinutes === 0 ? t('activities.noLead') : t('activities.lead', { count: leadMinutes });
}
