import type { NavigationAction, RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderHealth } from '@/entities/reminder-health';
import { useActivities, useActivity, useSaveChange } from '@/entities/user-data';
import { createUuid, useExclusiveTask } from '@/shared/lib';
import type { StackRoutes } from '@/shared/navigation';
import { usePlatform } from '@/shared/platform';
import { Page, RaisedButton, TitleBar, useOverlay } from '@/shared/ui';

import { toActivityDraft } from '../model/formValues';
import { saveActivity } from '../model/saveActivity';
import { useActivityForm } from '../model/useActivityForm';
import { useLeaveGuard } from '../model/useLeaveGuard';
import { DeleteActivityButton } from './DeleteActivityButton';
import { DiscardSheet } from './DiscardSheet';
import { EditorFields } from './EditorFields';
import { ExactAlarmSheet } from './ExactAlarmSheet';
import { StatusLine } from './StatusLine';

export function ActivityEditorPage({
  route,
}: {
  route: RouteProp<StackRoutes, 'ActivityEditor'>;
}): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { runExclusiveTask } = useExclusiveTask();
  const saveChange = useSaveChange();

  const activity = useActivity(route.params.activityId);
  const [activityId] = useState(() => route.params.activityId ?? createUuid());
  const form = useActivityForm(activity);
  const canSave = form.problem === null;

  const isFirstActivity = useActivities().length === 0;
  const lacksExactAlarms = useReminderHealth(
    ({ permissions }) => permissions?.exactAlarmsAllowed === false,
  );
  const exactAlarmSheet = useOverlay();
  const { discardSheet, leaveEditor } = useLeaveGuard(form.isDirty && !exactAlarmSheet.isOpen);

  function saveAndCloseEditor(leaveAction?: NavigationAction): Promise<void> {
    return runExclusiveTask(async () => {
      if (!(await saveChange(saveActivity(activityId, toActivityDraft(form.getValues()))))) {
        return;
      }
      haptics.playLightImpact();
      if (isFirstActivity && lacksExactAlarms) {
        exactAlarmSheet.open();
      } else {
        leaveEditor(leaveAction);
      }
    });
  }

  return (
    <Page
      header={
        <TitleBar
          title={route.params.activityId ? t('editor.editTitle') : t('editor.newTitle')}
          hasBackButton
          action={activity && <DeleteActivityButton activity={activity} onDeleted={leaveEditor} />}
        />
      }
      footer={
        <>
          <StatusLine form={form} activityId={activityId} />
          <RaisedButton label={t('common.save')} disabled={!canSave} onPress={saveAndCloseEditor} />
        </>
      }
    >
      <EditorFields form={form} activity={activity} />
      <DiscardSheet
        overlay={discardSheet}
        canSave={canSave}
        onSave={saveAndCloseEditor}
        onDiscard={leaveEditor}
      />
      <ExactAlarmSheet overlay={{ isOpen: exactAlarmSheet.isOpen, close: () => leaveEditor() }} />
    </Page>
  );
}
