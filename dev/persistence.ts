import type { DeviceState } from '@test/fakes/deviceState';

const STORAGE_KEY = 'nawa.previewDevice';

interface SavedDevice {
  state: DeviceState;
  /** The real time of saving. `state.nowMs` differs from it after a jump. */
  savedAtMs: number;
}

export function loadSavedDevice(): SavedDevice | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

export function saveDevice(state: DeviceState): void {
  const savedDevice: SavedDevice = { state, savedAtMs: Date.now() };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(savedDevice));
}
