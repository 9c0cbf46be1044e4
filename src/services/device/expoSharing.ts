import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../Sharing';

export const expoSharing: Sharing = {
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
