import {
  focusManager,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { MS_PER_DAY } from '@/core/time';
import { FeedUpdateContext, type FeedUpdateState } from '@/hooks/useFeedUpdate';
import { useIsOnline } from '@/hooks/useIsOnline';
import { TimetableContext } from '@/hooks/useTimetable';
import { getNowMs } from '@/services/clock';
import { FeedUpdateError, updateFeed, type InstalledFeed } from '@/services/feedInstaller';
import { useServices } from '@/services/ServicesContext';
import { useFeedCheckStore } from '@/stores/feedCheckStore';

const CHECK_INTERVAL_MS = 7 * MS_PER_DAY;
const MUTATION_KEY = ['feedUpdate'];

interface TimetableProviderProps extends PropsWithChildren {
  /** The feed that was installed when the app started. */
  initialFeed: InstalledFeed | null;
  /** Shown in place of `children` until a feed is installed. */
  fallback: ReactNode;
}

/** Supplies the timetable, downloads the first one, and checks weekly for a newer one. */
export function TimetableProvider({
  initialFeed,
  fallback,
  children,
}: TimetableProviderProps): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [feed, setFeed] = useState(initialFeed);
  const [downloadedFraction, setDownloadedFraction] = useState<number | null>(null);
  const confirmedAtMs = useFeedCheckStore((feedCheck) => feedCheck.checkedAtMs);
  const checkedAtMs = feed ? confirmedAtMs || feed.importedAtMs : 0;

  const update = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (oldFeed: InstalledFeed | null) =>
      updateFeed(services, oldFeed, setDownloadedFraction),
    onSuccess(newFeed) {
      useFeedCheckStore.setState({ checkedAtMs: getNowMs() });
      setFeed(newFeed);
    },
    onSettled: () => setDownloadedFraction(null),
  });

  function startUpdate(): void {
    if (!queryClient.isMutating({ mutationKey: MUTATION_KEY })) {
      update.mutate(feed);
    }
  }

  const updateIfDue = useEffectEvent(() => {
    // A check dated in the future means that the clock was wrong, so it does not count.
    if (focusManager.isFocused() && Math.abs(getNowMs() - checkedAtMs) >= CHECK_INTERVAL_MS) {
      startUpdate();
    }
  });

  useEffect(() => {
    updateIfDue();
    return focusManager.subscribe(() => updateIfDue());
  }, [isOnline]);

  return (
    <FeedUpdateContext
      value={{ state: getUpdateState(update, downloadedFraction), checkedAtMs, startUpdate }}
    >
      {feed ? <TimetableContext value={feed.timetable}>{children}</TimetableContext> : fallback}
    </FeedUpdateContext>
  );
}

function getUpdateState(
  update: UseMutationResult<InstalledFeed, Error, InstalledFeed | null>,
  fraction: number | null,
): FeedUpdateState {
  switch (update.status) {
    case 'idle':
      return { status: 'idle' };
    case 'pending':
      return fraction === null ? { status: 'checking' } : { status: 'downloading', fraction };
    case 'success':
      return { status: update.data === update.variables ? 'current' : 'updated' };
    case 'error': {
      // Any other error was thrown by the file system.
      const failure = update.error instanceof FeedUpdateError ? update.error.failure : 'storage';
      return { status: 'failed', failure };
    }
  }
}
