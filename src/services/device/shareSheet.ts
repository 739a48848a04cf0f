import { setStringAsync } from 'expo-clipboard';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareFileType, ShareSheet } from '../files';

const SHARING_OPTIONS: Record<ShareFileType, SharingOptions> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  mp4: { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
};

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, type) => shareAsync(uri, SHARING_OPTIONS[type]),

  async shareText(text, subject) {
    // expo-sharing takes only files. Android reads the mail subject from `title`, iOS from `subject`.
    await Share.share({ message: text, title: subject }, { subject });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
