import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import ShareWithFile from 'react-native-share';

import { deviceShare } from '@/services/device/share';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'cG5n' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write: mockWrite })),
}));
// The rider cancels. As in the library, that rejects unless `failOnCancel` is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  }),
}));

const TEXT = { title: 'Hotel to Office', message: 'Walk 4 min' };
const IMAGE_URI = 'file:///cache/DimGo.png';

test('saves a captured view in the app cache', async () => {
  expect(await deviceShare.captureView({ current: null })).toBe(IMAGE_URI);
  expect(mockWrite).toHaveBeenCalledWith('cG5n', { encoding: 'base64' });
});

test('shares text, an e-mail subject and an image together', async () => {
  await deviceShare.share({ ...TEXT, imageUri: IMAGE_URI });

  expect(ShareWithFile.open).toHaveBeenCalledWith(
    expect.objectContaining({ subject: TEXT.title, message: TEXT.message, url: IMAGE_URI }),
  );
});

test('cancelling is not an error', async () => {
  await expect(deviceShare.share({ ...TEXT, imageUri: IMAGE_URI })).resolves.toBeUndefined();
});

test('shares text alone with its subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceShare.share(TEXT);

  expect(share).toHaveBeenCalledWith(TEXT, { subject: TEXT.title });
});

test('shares an image alone as a PNG', async () => {
  await deviceShare.shareImage(IMAGE_URI);

  expect(shareAsync).toHaveBeenCalledWith(IMAGE_URI, { mimeType: 'image/png', UTI: 'public.png' });
});
