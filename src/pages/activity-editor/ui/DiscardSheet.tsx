import type { NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RaisedButton, Sheet, type Overlay } from '@/shared/ui';

type LeaveHandler = (leaveAction?: NavigationAction) => void;

interface Props {
  overlay: Overlay<NavigationAction>;
  canSave: boolean;
  onSave: LeaveHandler;
  onDiscard: LeaveHandler;
}

export function DiscardSheet({ overlay, canSave, onSave, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();

  function closeSheetAndLeave(handler: LeaveHandler): void {
    overlay.close();
    handler(overlay.value);
  }

  return (
    <Sheet overlay={overlay} title={t('editor.discardTitle')} body={t('editor.discardBody')}>
      <RaisedButton
        label={t('common.save')}
        disabled={!canSave}
        onPress={() => closeSheetAndLeave(onSave)}
      />
      <RaisedButton variant="secondary" label={t('editor.keepEditing')} onPress={overlay.close} />
      <RaisedButton
        variant="destructive"
        label={t('editor.discard')}
        onPress={() => closeSheetAndLeave(onDiscard)}
      />
    </Sheet>
  );
}
