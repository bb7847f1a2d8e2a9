import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityProblem } from '@/entities/activity';
import { useToday, useUserDataState } from '@/entities/user-data';
import { useAnnouncement } from '@/shared/feedback';
import { useLocalization } from '@/shared/i18n';
import { countDaysBetween } from '@/shared/lib';
import { ThemedText } from '@/shared/ui';

import { findFirstReminder } from '../model/findFirstReminder';
import { SCHEDULE_FIELDS } from '../model/formValues';
import { useFormValues, type ActivityForm } from '../model/useActivityForm';

/** Indexed by the number of days until the reminder. */
const NEAR_REMINDER_KEYS = ['editor.firstReminderToday', 'editor.firstReminderTomorrow'] as const;

interface Props {
  form: ActivityForm;
  activityId: string;
}

function ProblemLine({
  problem: { reason, limit, weekday },
}: {
  problem: ActivityProblem;
}): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useLocalization();
  const text = t(`editor.problem.${reason}`, {
    limit,
    weekday: weekday === undefined ? '' : formatWeekday(weekday),
  });
  useAnnouncement(text);

  return (
    <ThemedText role="alert" variant="detail" color="error" isCentered>
      {text}
    </ThemedText>
  );
}

function FirstReminderLine({ form, activityId }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useLocalization();
  const today = useToday();
  const values = useFormValues(form, [...SCHEDULE_FIELDS, 'leadMinutes']);
  const reminder = useUserDataState(state => findFirstReminder(state, activityId, values));
  const text = reminder
    ? t(NEAR_REMINDER_KEYS[countDaysBetween(today, reminder.date)] ?? 'editor.firstReminderLater', {
        day: formatRelativeDay(reminder.date, today),
        time: formatTime(reminder.time),
      })
    : t('editor.switchedOff');

  return (
    <ThemedText variant="detail" color="textSecondary" isCentered>
      {text}
    </ThemedText>
  );
}

/** The line above Save: the first reminder, or the reason that Save is disabled. */
export function StatusLine({ form, activityId }: Props): ReactElement {
  return form.problem ? (
    <ProblemLine problem={form.problem} />
  ) : (
    <FirstReminderLine form={form} activityId={activityId} />
  );
}
