/** Style expressions that several layers share. */
import type { ExpressionSpecification } from 'maplibre-gl';

/** Without `glyphs`, MapLibre draws local fonts, at the weight that the first name spells. */
export const FONTS = {
  regular: ['Regular', 'Inter', 'system-ui'],
  medium: ['Medium', 'Inter', 'system-ui'],
  bold: ['Bold', 'Inter', 'system-ui'],
};

/** Interpolates between the values at whole zoom levels. */
export function scaleByZoom(
  valueByZoom: Record<number, number | ExpressionSpecification>,
): ExpressionSpecification {
  const stops = Object.entries(valueByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

export function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}
