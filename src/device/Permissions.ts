export type PermissionName = 'camera' | 'microphone';

/** `requestable`: a request may still show the system prompt. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  /** Never shows a prompt. Android reports a permanent refusal as `requestable`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<Exclude<PermissionStatus, 'requestable'>>;
  openSettings(): Promise<void>;
}
