import { useState } from 'react';

export interface OverlayState {
  isOpen: boolean;
  close(): void;
}

export interface Overlay<Value = void> extends OverlayState {
  /** The argument of the last `open` call. It outlives `close`, for the exit animation. */
  value: Value | undefined;
  open(value: Value): void;
}

/** Holds the state of one sheet or dialog. */
export function useOverlay<Value = void>(): Overlay<Value> {
  const [state, setState] = useState<{ isOpen: boolean; value: Value | undefined }>({
    isOpen: false,
    value: undefined,
  });

  return {
    ...state,
    open: value => setState({ isOpen: true, value }),
    close: () => setState(current => ({ ...current, isOpen: false })),
  };
}
