import { Linking } from 'react-native';

import type { SystemLinks } from './types';

export const systemLinks: SystemLinks = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
