import { Linking } from 'react-native';

import type { BrowserService } from '../services/system';

export const deviceBrowser: BrowserService = {
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
};
