import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
  const isOnline = useIsOnline();
  const [feed, setFeed] = useState(initialFeed);
  const [state, setState] = useState<FeedUpdateState>({ status: 'idle' });
  const isUpdating = useRef(false);
  const confirmedAtMs = useFeedCheckStore((feedCheck) => feedCheck.checkedAtMs);
  const checkedAtMs = feed ? confirmedAtMs || feed.importedAtMs : 0;

  async function runUpdate(): Promise<void> {
    if (isUpdating.current) {
      return;
    }
    isUpdating.current = true;
    setState({ status: 'checking' });
    try {
      const newFeed = await updateFeed(services, feed, (fraction) =>
        setState({ status: 'downloading', fraction }),
      );
      useFeedCheckStore.setState({ checkedAtMs: getNowMs() });
      setFeed(newFeed);
      setState({ status: newFeed === feed ? 'current' : 'updated' });
    } catch (error) {
      // Anything else was thrown by the file system.
      const failure = error instanceof FeedUpdateError ? error.failure : 'storage';
      setState({ status: 'failed', failure });
    } finally {
      isUpdating.current = false;
    }
  }

  const updateIfDue = useEffectEvent(() => {
    // A check dated in the future means that the clock was wrong, so it does not count.
    if (focusManager.isFocused() && Math.abs(getNowMs() - checkedAtMs) >= CHECK_INTERVAL_MS) {
      void runUpdate();
    }
  });

  useEffect(() => {
    updateIfDue();
    return focusManager.subscribe(() => updateIfDue());
  }, [isOnline]);

  return (
    <FeedUpdateContext value={{ state, checkedAtMs, startUpdate: () => void runUpdate() }}>
      {feed ? <TimetableContext value={feed.timetable}>{children}</TimetableContext> : fallback}
    </FeedUpdateContext>
  );
}
