import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { Point, Rectangle } from '@/domain/geometry';

/** One finger's event, in page coordinates, with the hardware time at which it happened. */
export interface TouchPoint extends Point {
  identifier: string | number;
  monotonicMs: number;
}

/** Each method can receive the same touch more than once. */
export interface TouchListener {
  onTouchStart(touch: TouchPoint): void;
  onTouchEnd(touch: TouchPoint): void;
  onTouchCancel(touch: TouchPoint): void;
}

export interface SurfaceProps {
  listener: TouchListener;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface TouchSurface {
  /** Reports every finger that touches any of its descendants. */
  Surface: ComponentType<SurfaceProps>;
  /** Resolves to the rectangle of `view` in page coordinates. */
  measureView(view: View): Promise<Rectangle>;
}
