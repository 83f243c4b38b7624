import { FakePermissions } from '@test/fakes/FakePermissions';
import { createPermissionStore } from './permissionStore';

async function checkAfterRefusal(reportedStatus) {
  const permissions = new FakePermissions({ camera: 'denied' });
  const store = createPermissionStore(permissions, 'camera');
  await store.getState().requestPermission();
  permissions.statuses.camera = reportedStatus;
  await store.getState().checkPermission();
  return store.getState().status;
}

test('a refusal stays denied although Android reports it as requestable', async () => {
  expect(await checkAfterRefusal('requestable')).toBe('denied');
});

test('a refusal ends when the permission is granted in Settings', async () => {
  expect(await checkAfterRefusal('granted')).toBe('granted');
});
