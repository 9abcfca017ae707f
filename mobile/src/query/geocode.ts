import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { components } from '@/api/schema';
import type { LocationSuggestion } from '@/core/locations/suggestLocations';
import { latitudeSchema, longitudeSchema } from '@/core/searchCentre';
import { useServices } from '@/services/ServicesContext';

type GeocodeResult = Pick<
  components['schemas']['SearchCentre'],
  'lat' | 'lon' | 'nameEn' | 'nameZh' | 'contextEn' | 'contextZh'
> & { kind: string };

const geocodeResultsSchema: z.ZodType<GeocodeResult[]> = z.array(
  z.object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    nameEn: z.string(),
    nameZh: z.string(),
    contextEn: z.string().nullable(),
    contextZh: z.string().nullable(),
    kind: z.string(),
  }),
);

function toSuggestion(result: GeocodeResult): LocationSuggestion {
  return {
    centre: { label: { en: result.nameEn, zh: result.nameZh }, lat: result.lat, lon: result.lon },
    kind: result.kind,
    context: { en: result.contextEn ?? '', zh: result.contextZh ?? '' },
  };
}

export function useGeocode(searchText: string): UseQueryResult<LocationSuggestion[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['geocode', searchText],
    queryFn: async ({ signal }) => {
      const response = await api.get<unknown>('/geocode', { params: { q: searchText }, signal });
      return geocodeResultsSchema.parse(response.data).map(toSuggestion);
    },
    enabled: searchText !== '',
    staleTime: Infinity,
  });
}
