import { openInstalledFeed, updateFeed } from '@/services/feedInstaller';

import { FakeFeedStore } from '../fakes/FakeFeedStore';
import { FakeServer } from '../fakes/FakeServer';
import { createFeedDated, createFeedOfFormat } from '../support/feedVariants';
import { describeFeed } from '../support/sampleFeed';

const OLD_DATE = '2026-12-01';
const NEW_DATE = '2027-01-10';
const oldFeed = createFeedDated(OLD_DATE);
const newFeed = createFeedDated(NEW_DATE);
const halfOfNewFeed = newFeed.subarray(0, newFeed.length / 2);

/** A phone with the old feed installed, and a server that has the new one. */
function createPhone(installedAtMs = 1000) {
  const feedStore = new FakeFeedStore(newFeed);
  feedStore.install(oldFeed, installedAtMs);
  const server = new FakeServer();
  server.handle('GET /timetable/version', () => ({ body: describeFeed(newFeed) }));
  return {
    feedStore,
    server,
    update: async () =>
      updateFeed({ api: server.api, feedStore }, await openInstalledFeed(feedStore), () => {}),
    getFeedDateAfterRestart: async () => (await openInstalledFeed(feedStore))?.timetable.feedDate,
  };
}

type Phone = ReturnType<typeof createPhone>;

function interruptDownload({ feedStore }: Phone): void {
  feedStore.download = async (_url, fileName) => {
    feedStore.files.set(fileName, halfOfNewFeed);
    throw new Error('unexpected end of stream');
  };
}

test('an update replaces the old feed', async () => {
  const phone = createPhone();

  await phone.update();

  expect(phone.feedStore.files.size).toBe(1);
  expect(await phone.getFeedDateAfterRestart()).toBe(NEW_DATE);
});

test('an unchanged feed is not downloaded', async () => {
  const phone = createPhone();
  phone.server.handle('GET /timetable/version', () => ({ body: describeFeed(oldFeed) }));
  const download = jest.spyOn(phone.feedStore, 'download');

  await phone.update();

  expect(download).not.toHaveBeenCalled();
});

describe.each<[fault: string, failure: string, injectFault: (phone: Phone) => void]>([
  ['the download is cut', 'connection', interruptDownload],
  [
    'the download ends early without an error',
    'corrupt',
    ({ feedStore }) => (feedStore.servedFeed = halfOfNewFeed),
  ],
  [
    'the download is a valid feed with another checksum',
    'corrupt',
    ({ feedStore }) => (feedStore.servedFeed = createFeedDated('2020-01-01')),
  ],
  [
    'the server publishes a file that is not a database',
    'corrupt',
    ({ feedStore, server }) => {
      feedStore.servedFeed = Buffer.alloc(8192, 'x');
      server.handle('GET /timetable/version', () => ({ body: describeFeed(feedStore.servedFeed) }));
    },
  ],
  [
    'the disk is full',
    'storage',
    (phone) => {
      interruptDownload(phone);
      phone.feedStore.freeByteCount = 0;
    },
  ],
  [
    'the rename fails',
    'storage',
    ({ feedStore }) => (feedStore.rename = () => Promise.reject(new Error('no space left'))),
  ],
  [
    'the feed has a newer format',
    'newerFormat',
    ({ server }) =>
      server.handle('GET /timetable/version', () => ({
        body: { ...describeFeed(newFeed), formatVersion: 2 },
      })),
  ],
  [
    'a proxy returns HTML in place of JSON',
    'connection',
    ({ server }) =>
      server.handle('GET /timetable/version', () => ({ body: '<html>Sign in</html>' })),
  ],
  [
    'a proxy returns HTML in place of the feed',
    'corrupt',
    ({ feedStore }) => (feedStore.servedFeed = Buffer.from('<html>Sign in</html>')),
  ],
  [
    'the version lacks its fields',
    'connection',
    ({ server }) => server.handle('GET /timetable/version', () => ({ body: { status: 'ok' } })),
  ],
  [
    'the server has no timetable',
    'connection',
    ({ server }) => server.handle('GET /timetable/version', () => ({ status: 503, body: {} })),
  ],
])('when %s', (_fault, failure, injectFault) => {
  test(`the update fails as "${failure}", and only the old feed remains`, async () => {
    const phone = createPhone();
    injectFault(phone);

    await expect(phone.update()).rejects.toMatchObject({ failure });

    expect(phone.feedStore.files.size).toBe(1);
    expect(await phone.getFeedDateAfterRestart()).toBe(OLD_DATE);
  });
});

describe('when the app is killed', () => {
  /** Runs an update that stops for good as it reaches `step`. */
  async function killUpdateAt(step: 'computeSha256' | 'rename' | 'remove', phone = createPhone()) {
    await new Promise<void>((onReached) => {
      jest.spyOn(phone.feedStore, step).mockImplementationOnce(() => {
        onReached();
        return new Promise<never>(() => {});
      });
      void phone.update();
    });
    return phone;
  }

  test.each([
    ['computeSha256', OLD_DATE],
    ['rename', OLD_DATE],
    ['remove', NEW_DATE],
  ] as const)('before %s, the next launch has one feed, of %s', async (step, expectedDate) => {
    const phone = await killUpdateAt(step);

    expect(await phone.getFeedDateAfterRestart()).toBe(expectedDate);
    expect(phone.feedStore.files.size).toBe(1);
  });

  test('with both feeds on disk and the clock set back, the new one is used', async () => {
    const phone = await killUpdateAt('remove', createPhone(Date.parse('2099-01-01')));

    expect(await phone.getFeedDateAfterRestart()).toBe(NEW_DATE);
  });

  test('during the copy that stands for a rename on Android 7, the old feed is used', async () => {
    const phone = createPhone();
    phone.feedStore.install(halfOfNewFeed, 2000);

    expect(await phone.getFeedDateAfterRestart()).toBe(OLD_DATE);
  });
});

test('an installed feed of another format counts as none', async () => {
  const feedStore = new FakeFeedStore(newFeed);
  feedStore.install(createFeedOfFormat(2));

  expect(await openInstalledFeed(feedStore)).toBeNull();
});
