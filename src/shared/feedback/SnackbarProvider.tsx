import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { createRequiredContext, SECOND_MS } from '@/shared/lib';
import { usePlatform } from '@/shared/platform';

const DURATION_MS = 5 * SECOND_MS;
const SCREEN_READER_DURATION_MS = 30 * SECOND_MS;

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

interface SnackbarControls {
  showSnackbar(message: SnackbarMessage): void;
  dismissSnackbar(message: SnackbarMessage): void;
  clearSnackbars(): void;
}

const [SnackbarControlsContext, useSnackbar] =
  createRequiredContext<SnackbarControls>('SnackbarControls');

export { useSnackbar };

export const SnackbarMessageContext = createContext<SnackbarMessage | undefined>(undefined);

/**
 * Holds a stack of messages and exposes the newest. A covered message that has an action returns
 * when the newer one is dismissed, so two quick deletions can both be undone.
 */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const { screenReader } = usePlatform();
  const [messages, setMessages] = useState<SnackbarMessage[]>([]);
  const newestMessage = messages.at(-1);

  useEffect(() => {
    if (!newestMessage) {
      return;
    }
    screenReader.announce(newestMessage.text);
    const durationMs = screenReader.isEnabled() ? SCREEN_READER_DURATION_MS : DURATION_MS;
    const timeoutId = setTimeout(() => setMessages([]), durationMs);
    return () => clearTimeout(timeoutId);
  }, [newestMessage, screenReader]);

  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: message =>
        setMessages(stack => [...stack.filter(item => item.action), message]),
      dismissSnackbar: message => setMessages(stack => stack.filter(item => item !== message)),
      clearSnackbars: () => setMessages([]),
    }),
    [],
  );

  return (
    <SnackbarControlsContext value={controls}>
      <SnackbarMessageContext value={newestMessage}>{children}</SnackbarMessageContext>
    </SnackbarControlsContext>
  );
}
