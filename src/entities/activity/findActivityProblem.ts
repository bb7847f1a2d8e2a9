import { countCharacters, type Weekday } from '@/shared/lib';

import { getStartTime, type ActivityDraft } from './activity';

export const MAX_NAME_LENGTH = 40;
export const MAX_INTENTION_LENGTH = 280;

export interface ActivityProblem {
  reason: 'nameTooLong' | 'noDays' | 'noTime' | 'noDayTime' | 'blankIntention' | 'intentionTooLong';
  field: keyof ActivityDraft;
  /** The maximum length, for `nameTooLong` and `intentionTooLong`. */
  limit?: number;
  /** The day without a time, for `noDayTime`. */
  weekday?: Weekday;
}

/** Returns the first rule that `draft` violates, in the editor's field order, or null. */
export function findActivityProblem(draft: ActivityDraft): ActivityProblem | null {
  if (countCharacters(draft.customName?.trim() ?? '') > MAX_NAME_LENGTH) {
    return { reason: 'nameTooLong', field: 'customName', limit: MAX_NAME_LENGTH };
  }
  if (draft.days.length === 0) {
    return { reason: 'noDays', field: 'days' };
  }
  const weekday = draft.days.find(day => getStartTime(draft, day) === null);
  if (weekday !== undefined) {
    return draft.scheduleMode === 'same'
      ? { reason: 'noTime', field: 'sameTime' }
      : { reason: 'noDayTime', field: 'perDayTimes', weekday };
  }
  const intentionLength = countCharacters(draft.intentionText.trim());
  if (intentionLength === 0) {
    return { reason: 'blankIntention', field: 'intentionText' };
  }
  if (intentionLength > MAX_INTENTION_LENGTH) {
    return { reason: 'intentionTooLong', field: 'intentionText', limit: MAX_INTENTION_LENGTH };
  }
  return null;
}
