import * as Linking from 'expo-linking';

import type { LinkService } from '../types';

export const links: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
