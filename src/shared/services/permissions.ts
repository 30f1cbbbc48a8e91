export type Permission = 'microphone' | 'bluetooth';

/** `denied` can be asked for again; `blocked` only in the phone's settings. */
export type PermissionRefusal = 'denied' | 'blocked' | 'unavailable';
export type PermissionAnswer = 'granted' | PermissionRefusal;

export interface Permissions {
  /** Shows the system's prompt only if it has to. Never rejects. */
  request(permission: Permission): Promise<PermissionAnswer>;
  openSettings(): Promise<void>;
}
