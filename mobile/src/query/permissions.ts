import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { PermissionState } from '@/services/location';
import { useServices } from '@/services/ServicesContext';

interface Permission {
  /** Undefined until the device has answered. */
  state: PermissionState | undefined;
  request: () => Promise<PermissionState>;
}

/** Read again whenever the app returns to the foreground, for example from the system settings. */
export function usePermission(serviceName: 'location' | 'speech'): Permission {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const { data: state } = useQuery({
    queryKey: ['permission', serviceName],
    queryFn: () => service.getPermission(),
    networkMode: 'always',
  });

  const request = useCallback(async () => {
    const newState = await service.requestPermission();
    queryClient.setQueryData(['permission', serviceName], newState);
    return newState;
  }, [queryClient, service, serviceName]);

  return { state, request };
}
