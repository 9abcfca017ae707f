import { useRoute } from 'expo-router';

import type { LinkParams } from './centreParams';

const NO_PARAMS: LinkParams = {};

/** The screen's parameters. `useLocalSearchParams` decodes them again, which changes `5%20`. */
export function useLinkParams(): LinkParams {
  return (useRoute().params as LinkParams | undefined) ?? NO_PARAMS;
}
