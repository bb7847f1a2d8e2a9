import {
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/shared/lib';

const [ModalCountContext, useSetModalCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('ModalCount');

/**
 * Hides `children` from screen readers while a modal is open. Paper's `accessibilityViewIsModal`
 * does this on iOS only.
 */
export function ModalBackground({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);

  return (
    <ModalCountContext value={setModalCount}>
      <View aria-hidden={modalCount > 0} collapsable={false} style={styles.background}>
        {children}
      </View>
    </ModalCountContext>
  );
}

export function useHiddenBackground(isModalOpen: boolean): void {
  const setModalCount = useSetModalCount();

  useEffect(() => {
    if (!isModalOpen) {
      return;
    }
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [isModalOpen, setModalCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
