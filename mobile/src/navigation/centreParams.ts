/** A search centre in a link: `to=22.277,114.161&toName=…&toNameZh=…&toStop=…`. */
import { z } from 'zod';

import { formatCoordinate } from '@/core/geo';
import {
  formatPointLabel,
  latitudeSchema,
  longitudeSchema,
  type SearchCentre,
} from '@/core/searchCentre';

type ParamName = 'from' | 'to' | 'near';
export type LinkParams = Record<string, string | string[] | undefined>;

const numberTextSchema = z.string().trim().min(1).transform(Number);
const coordinateSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([numberTextSchema.pipe(latitudeSchema), numberTextSchema.pipe(longitudeSchema)]));
const optionalTextSchema = z.string().min(1).max(200).optional().catch(undefined);

export function formatCentreParams(name: ParamName, centre: SearchCentre): Record<string, string> {
  return {
    [name]: formatCoordinate(centre),
    [`${name}Name`]: centre.label.en,
    [`${name}NameZh`]: centre.label.zh,
    [`${name}Stop`]: centre.stopId ?? '',
  };
}

/** Null when the coordinate is missing or malformed. Without a name, the coordinate is the label. */
export function parseCentreParams(name: ParamName, params: LinkParams): SearchCentre | null {
  const coordinate = coordinateSchema.safeParse(params[name]);
  if (!coordinate.success) {
    return null;
  }
  const [lat, lon] = coordinate.data;
  const en = optionalTextSchema.parse(params[`${name}Name`]) ?? formatPointLabel({ lat, lon });
  const zh = optionalTextSchema.parse(params[`${name}NameZh`]) ?? en;
  return { label: { en, zh }, lat, lon, stopId: optionalTextSchema.parse(params[`${name}Stop`]) };
}
