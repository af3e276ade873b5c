import type { Reminder } from '../../../src/types/device';
import { createObservable } from '../../../src/utils/observable';
import {
  NOT_ASKED_YET,
  type PermissionChoices,
} from '../switchablePermissions';

export interface DeviceState {
  /** The switch alone: the browser may be offline as well. */
  online: boolean;
  diskFull: boolean;
  permissions: PermissionChoices;
  /** How far the clock is ahead of the real time, in milliseconds. */
  clockOffset: number;
  reminders: Reminder[];
  copiedText?: string;
}

const KEY = 'standIns';

/** How the pretend device stands. Its permissions and its clock outlive a reload. */
export function createDeviceState() {
  const state = createObservable<DeviceState>({
    online: true,
    diskFull: false,
    permissions: NOT_ASKED_YET,
    clockOffset: 0,
    reminders: [],
    ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
  });

  function update(change: Partial<DeviceState>) {
    state.set({ ...state.get(), ...change });
    const { permissions, clockOffset } = state.get();
    localStorage.setItem(KEY, JSON.stringify({ permissions, clockOffset }));
  }

  return { get: state.get, subscribe: state.subscribe, update };
}
