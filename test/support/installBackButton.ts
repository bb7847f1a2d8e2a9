import { BackHandler } from 'react-native';

/** Gives `BackHandler` Android's behavior and returns a function that presses the button. */
export function installBackButton() {
  const listeners = new Set();

  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return () => [...listeners].reverse().some(listener => listener());
}
