import { containsPoint, type Point, type Rectangle } from '@/domain/geometry';

import type { TouchTarget } from './tapTracker';

export interface TargetSource {
  measureRectangle(): Promise<Rectangle>;
  /** Returns null while the target is disabled. */
  getTarget(): TouchTarget | null;
}

export interface TargetRegistry {
  /** Returns a function that removes `source`. */
  addSource(source: TargetSource): () => void;
  /** Measures every source, because a view gets no layout event when only its parent moves. */
  measureSources(): void;
  /** A button wins over the card that contains it. */
  findTarget(point: Point): TouchTarget | null;
}

export function createTargetRegistry(): TargetRegistry {
  const rectangles = new Map<TargetSource, Rectangle | null>();

  async function measureSource(source: TargetSource): Promise<void> {
    const rectangle = await source.measureRectangle();
    if (rectangles.has(source)) rectangles.set(source, rectangle);
  }

  return {
    addSource(source) {
      rectangles.set(source, null);
      void measureSource(source);
      return () => rectangles.delete(source);
    },

    measureSources: () => [...rectangles.keys()].forEach(measureSource),

    findTarget(point) {
      const targets = [...rectangles]
        .filter(([, rectangle]) => rectangle !== null && containsPoint(rectangle, point))
        .flatMap(([source]) => source.getTarget() ?? []);
      return targets.find((target) => target.kind === 'button') ?? targets[0] ?? null;
    },
  };
}
