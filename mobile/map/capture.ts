import type { MapScene } from '../src/components/map/messages';
import { fitCamera, isCameraInHongKong } from './camera';
import { createMap } from './createMap';
import { createCanvasContext } from './icons';
import { buildStyle, type Backdrop } from './style';

const WIDTH_PX = 360;
const HEIGHT_PX = 240;
const PIXEL_RATIO = 3;

function drawImage(mapCanvas: HTMLCanvasElement, scene: MapScene, attribution: string): string {
  const context = createCanvasContext(mapCanvas.width, mapCanvas.height);
  context.drawImage(mapCanvas, 0, 0);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.font = '8px system-ui';
  context.textAlign = 'right';
  context.lineWidth = 2;
  context.lineJoin = 'round';
  context.strokeStyle = scene.colors.land;
  context.fillStyle = scene.colors.label;
  context.strokeText(attribution, WIDTH_PX - 6, HEIGHT_PX - 6);
  context.fillText(attribution, WIDTH_PX - 6, HEIGHT_PX - 6);
  return context.canvas.toDataURL('image/png');
}

/**
 * Draws the scene's focus on a second map, whatever the visible one shows, as a PNG data URL.
 * The rider's position is left out, since the image is for other people.
 */
export async function captureScene(
  visibleScene: MapScene,
  backdrop: Backdrop,
  attribution: string,
): Promise<string> {
  const scene = { ...visibleScene, userPosition: null, insets: { top: 8, bottom: 0 } };
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `position:fixed;left:100%;width:${WIDTH_PX}px;height:${HEIGHT_PX}px`;
  const map = createMap({
    container,
    interactive: false,
    pixelRatio: PIXEL_RATIO,
    fadeDuration: 0,
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  try {
    fitCamera(map, scene, false);
    const isWorldShown = backdrop.isWorldShown || !isCameraInHongKong(map);
    map.setStyle(buildStyle(scene, { ...backdrop, isWorldShown }));
    await map.once('idle');
    return drawImage(map.getCanvas(), scene, attribution);
  } finally {
    map.remove();
    container.remove();
  }
}
