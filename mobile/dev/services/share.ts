import { captureRef } from 'react-native-view-shot';

import type { ShareService } from '@/services/share';

import { showSystemDialog } from './systemDialog';

const name = 'Share sheet';

export const dialogShare: ShareService = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
  share: ({ title, message, imageUri }) =>
    showSystemDialog({ name, title, text: message, imageUri }),
  shareImage: (imageUri) => showSystemDialog({ name, imageUri }),
};
