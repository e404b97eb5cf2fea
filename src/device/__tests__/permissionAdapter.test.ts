import { adaptExpoPermission } from '../permissionAdapter';

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'granted', canAskAgain: true, accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'undetermined', canAskAgain: false }, 'denied'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  const adapter = adaptExpoPermission(async () => response, jest.fn());

  expect(await adapter.getStatus()).toBe(expectedStatus);
});
