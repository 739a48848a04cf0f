import type { Rectangle, Size } from '../geometry';

/** In clip time. With a `periodMs`, a layer shows only for the first `visibleMs` of each period. */
export interface LayerTiming {
  startMs: number;
  endMs: number;
  periodMs?: number;
  visibleMs?: number;
}

/** The rectangle is measured from the top left of the upright frame. */
export type LayerPlacement = Rectangle & LayerTiming;

export type OverlayContent =
  | { kind: 'plate'; name: string; caption: string; clockWidth: number }
  | { kind: 'clock'; text: string }
  | { kind: 'split'; label: string; time: string; isFinal: boolean };

/** One picture. Its size is in design units; a layer scales it into its own rectangle. */
export type OverlayImage = OverlayContent & Size;

export type Layer = LayerPlacement & { image: OverlayImage };

export function createLayer(
  content: OverlayContent,
  rectangle: Rectangle,
  timing: LayerTiming,
): Layer {
  return {
    image: { ...content, width: rectangle.width, height: rectangle.height },
    ...rectangle,
    ...timing,
  };
}

/** The Swift and Kotlin compositors apply the same rule to each frame. */
export function isLayerVisible(
  { startMs, endMs, periodMs, visibleMs }: LayerTiming,
  clipMs: number,
): boolean {
  if (clipMs < startMs || clipMs >= endMs) return false;
  return (
    periodMs === undefined || visibleMs === undefined || (clipMs - startMs) % periodMs < visibleMs
  );
}

/** Returns a key that is equal for equal pictures. */
export function getImageKey(image: OverlayImage): string {
  return JSON.stringify(image);
}
