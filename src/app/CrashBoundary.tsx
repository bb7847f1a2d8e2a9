import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/shared/feedback';
import type { Logger } from '@/shared/platform';
import { EmptyState, RaisedButton, ScrollContent } from '@/shared/ui';

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));

  return (
    <ScrollContent>
      <EmptyState title={t('crash.title')} body={t('crash.body')}>
        <RaisedButton label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}

interface Props {
  logger: Logger;
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

/** Replaces the UI after a render error. Reminders do not depend on the UI and keep working. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.logger.logError('Failed to render', error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
