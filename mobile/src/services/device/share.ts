import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import ShareWithFile from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import type { ShareService } from '../share';

const IMAGE_TYPE = 'image/png';

export const deviceShare: ShareService = {
  async captureView(viewRef) {
    // view-shot's own file can be in Android's external cache, which react-native-share cannot serve.
    const file = new File(Paths.cache, 'DimGo.png');
    file.write(await captureRef(viewRef, { format: 'png', result: 'base64' }), {
      encoding: 'base64',
    });
    return file.uri;
  },

  async share({ title, message, imageUri }) {
    if (imageUri === undefined) {
      await Share.share({ title, message }, { subject: title });
      return;
    }
    // On Android, neither Share nor expo-sharing sends text and an image together.
    await ShareWithFile.open({
      title,
      subject: title,
      message,
      url: imageUri,
      type: IMAGE_TYPE,
      failOnCancel: false,
    });
  },

  shareImage: (imageUri) => shareAsync(imageUri, { mimeType: IMAGE_TYPE, UTI: 'public.png' }),
};
