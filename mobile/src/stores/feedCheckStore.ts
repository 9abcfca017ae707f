import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

/** When the server last confirmed that the installed feed is its newest. */
export const useFeedCheckStore = createPersistedStore(
  'dimgo.feedCheck',
  z.object({ checkedAtMs: z.number().catch(0) }),
);
