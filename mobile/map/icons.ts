/** Icons drawn on demand in a feature's colour. An icon id is `<shape>|<casing colour>|<colour>`. */
import type { ExpressionSpecification, Map as MapLibreMap } from 'maplibre-gl';

const PIXEL_RATIO = 3;

const SHAPES = {
  dot: { width: 10, height: 10, casingWidth: 2.5, path: 'M5 2a3 3 0 1 0 0 6a3 3 0 0 0 0-6z' },
  pin: {
    width: 32,
    height: 42,
    casingWidth: 4,
    // A teardrop. The reversed inner circle is a hole, which the casing colour fills.
    path: 'M16 39C13 33 3 25 3 16a13 13 0 0 1 26 0c0 9-10 17-13 23zM16 11a5 5 0 1 0 0 10a5 5 0 0 0 0-10z',
  },
};

type ShapeName = keyof typeof SHAPES;

export function getIconId(shapeName: ShapeName, casingColor: string): ExpressionSpecification {
  return ['concat', `${shapeName}|${casingColor}|`, ['get', 'color']];
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`no 2D context for a canvas of ${width} × ${height} pixels`);
  }
  return context;
}

export function addIcon(map: MapLibreMap, iconId: string): void {
  const [shapeName, casingColor, color] = iconId.split('|');
  const { width, height, casingWidth, path } = SHAPES[shapeName as ShapeName];
  const context = createCanvasContext(width * PIXEL_RATIO, height * PIXEL_RATIO);
  const outline = new Path2D(path.slice(0, path.indexOf('z') + 1));
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineWidth = casingWidth;
  context.lineJoin = 'round';
  context.strokeStyle = context.fillStyle = casingColor;
  context.stroke(outline);
  context.fill(outline);
  context.fillStyle = color;
  context.fill(new Path2D(path));

  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  map.addImage(iconId, image, { pixelRatio: PIXEL_RATIO });
}
