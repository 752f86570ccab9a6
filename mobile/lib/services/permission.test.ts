import { createPermission } from './permission';

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  const permission = createPermission(async () => ({ status, canAskAgain }), jest.fn());
  expect(await permission.getStatus()).toBe(expected);
});
