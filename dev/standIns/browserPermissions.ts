import type { Permissions } from '@/device/Permissions';

const STATUSES = { granted: 'granted', prompt: 'requestable', denied: 'denied' } as const;

export const browserPermissions: Permissions = {
  checkPermission: async name => STATUSES[(await navigator.permissions.query({ name })).state],
  async requestPermission(name) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        name === 'camera' ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  // A page cannot open the browser's site settings.
  async openSettings() {},
};
