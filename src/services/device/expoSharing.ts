import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../Sharing';

export const expoSharing: Sharing = {
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
