import type { Sharing } from '../../src/services/Sharing';
import { showDialog } from './browserDialogs';

/** Downloads a shared file and displays shared text. */
export const browserSharing: Sharing = {
  async shareFile({ uri, title }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = title;
    link.click();
  },

  async shareText(text) {
    await showDialog('Share', text, ['OK']);
  },
};
