import type { Sharing } from '../../src/services/Sharing';

/** Downloads the shared file. */
export const browserSharing: Sharing = {
  async shareFile({ uri, title }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = title;
    link.click();
  },
};
