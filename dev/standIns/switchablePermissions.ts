import type { PermissionName, Permissions } from '../../src/types/device';

/** The last two have not been asked yet, and say how the reader will answer. */
export type PermissionChoice =
  | 'granted'
  | 'refused'
  | 'willGrant'
  | 'willRefuse';
export type PermissionChoices = Record<PermissionName, PermissionChoice>;

export interface SwitchablePermissions extends Permissions {
  set(name: PermissionName, choice: PermissionChoice): void;
  /** One entry for each time the app sent the reader to the system's settings. */
  settingsOpened: PermissionName[];
}

export const NOT_ASKED_YET: PermissionChoices = {
  dictation: 'willGrant',
  notifications: 'willGrant',
};

export function createSwitchablePermissions(
  initial: Partial<PermissionChoices> = {},
  onChange?: (choices: PermissionChoices) => void,
): SwitchablePermissions {
  let choices = { ...NOT_ASKED_YET, ...initial };
  const settingsOpened: PermissionName[] = [];

  function set(name: PermissionName, choice: PermissionChoice) {
    choices = { ...choices, [name]: choice };
    onChange?.(choices);
  }

  return {
    async check(name) {
      const choice = choices[name];
      return choice === 'granted' || choice === 'refused' ? choice : 'askable';
    },
    async request(name) {
      const granted = ['granted', 'willGrant'].includes(choices[name]);
      set(name, granted ? 'granted' : 'refused');
      return granted;
    },
    async openSettings(name) {
      settingsOpened.push(name);
    },
    set,
    settingsOpened,
  };
}
