import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

/** The key by which the server recognises this installation's reviews. Null until the first write. */
export const useInstallationStore = createPersistedStore(
  'dimgo.installation',
  z.object({ installationKey: z.uuid().nullable().catch(null) }),
);

export function ensureInstallationKey(): string {
  const installationKey = useInstallationStore.getState().installationKey ?? randomUUID();
  useInstallationStore.setState({ installationKey });
  return installationKey;
}
