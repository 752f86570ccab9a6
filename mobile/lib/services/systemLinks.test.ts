import { Linking } from 'react-native';

import { systemLinks } from './systemLinks';

test('rejects when no app can open the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

  await expect(systemLinks.openUrl('tel:+18888428282')).rejects.toThrow('No activity found');
});

test("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await systemLinks.openAppSettings();

  expect(openSettings).toHaveBeenCalled();
});
