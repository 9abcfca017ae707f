/** Operator colours, which are the same in both themes. */
import { formatHex } from '@/core/hex';
import type { Route } from '@/core/timetable/types';

const DARK_TEXT = '#111111';
const LIGHT_TEXT = '#FFFFFF';
const DEFAULT_LIVERY = '#4F5B66';
const DARKENING_FACTOR = 0.8;

const LIVERY_BY_AGENCY_ID: Record<string, string> = {
  KMB: '#C8102E',
  LWB: '#B8500A',
  CTB: '#F6C700',
  NLB: '#00857C',
  GMB: '#2E7D32',
  MTRB: '#1F3A7A',
  TRAM: '#1B5E3C',
  PTRAM: '#7A1F2B',
  FERRY: '#1769C4',
};

/** One colour for each operator of `route`, or the line colour of a railway. */
export function getLiveryColors(route: Route): string[] {
  if (route.color) {
    return [route.color];
  }
  return route.agencyIds.map((agencyId) => LIVERY_BY_AGENCY_ID[agencyId] ?? DEFAULT_LIVERY);
}

/** The red, green and blue bytes of a `#RRGGBB` colour. */
function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** The WCAG relative luminance. */
function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color).map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function darkenColor(color: string): string {
  const channels = Uint8Array.from(parseChannels(color), (byte) => byte * DARKENING_FACTOR);
  return `#${formatHex(channels.buffer)}`;
}

/** Dark or light text, whichever contrasts more with `backgroundColor`. */
export function getTextColorOn(backgroundColor: string): string {
  const isLightTextBetter =
    getContrastRatio(LIGHT_TEXT, backgroundColor) >= getContrastRatio(DARK_TEXT, backgroundColor);
  return isLightTextBetter ? LIGHT_TEXT : DARK_TEXT;
}
