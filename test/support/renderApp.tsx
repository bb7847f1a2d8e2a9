import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { DeviceScreen } from '../fakes/DeviceScreen';
import { installBackButton } from './installBackButton';
import { startDevice } from './startDevice';

const ANIMATION_TIMEOUT_MS = 300;

jest.useFakeTimers();

const pressBackButton = installBackButton();

/** Runs `task`, then waits for the write path and for animations to finish. */
export async function runUiTask(task) {
  await act(async () => {
    await task();
  });
  await advanceTimers(ANIMATION_TIMEOUT_MS);
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real app on a fake device. Takes the options of `startDevice`. */
export async function renderApp(options, renderOptions) {
  const device = await startDevice(options);
  render(<DeviceScreen device={device} />, renderOptions);
  await advanceTimers(ANIMATION_TIMEOUT_MS);
  return device;
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export async function pressControl(name, role) {
  await userEvent.press(getControl(name, role));
  await advanceTimers(ANIMATION_TIMEOUT_MS);
}

/** Sends both taps before the app can re-render. */
export function pressControlTwice(name) {
  const control = getControl(name);
  return runUiTask(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function pressSystemBack() {
  return runUiTask(pressBackButton);
}

export function fillField(label, text) {
  return runUiTask(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function openSettings(options) {
  const device = await renderApp(options);
  await pressControl('Settings', 'tab');
  return device;
}

export async function openNewEditor(options) {
  const device = await renderApp(options);
  await pressControl('Add activity');
  return device;
}
