export type Permission = 'microphone' | 'bluetooth';

/** `denied` can be asked for again; `blocked` only in the phone's settings. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Shows the system's prompt only if it has to. */
  request(permission: Permission): Promise<PermissionAnswer>;
  openSettings(): Promise<void>;
}
