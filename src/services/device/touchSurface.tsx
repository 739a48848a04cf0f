import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import type { Rectangle } from '@/domain/geometry';

import type { SurfaceProps, TouchPoint, TouchSurface } from '../touchSurface';

function getChangedTouches(event: GestureResponderEvent): TouchPoint[] {
  return event.nativeEvent.changedTouches.map(({ identifier, pageX, pageY, timestamp }) => ({
    identifier,
    x: pageX,
    y: pageY,
    monotonicMs: timestamp,
  }));
}

/**
 * Listens on one root view. The responder system serves one finger at a time, and Android sends
 * every later finger to the first finger's view, so handlers on each button would lose taps.
 */
function Surface({ listener, style, children }: SurfaceProps): ReactNode {
  return (
    <View
      testID="touch-surface"
      collapsable={false}
      style={style}
      onTouchStart={(event) => getChangedTouches(event).forEach(listener.onTouchStart)}
      onTouchEnd={(event) => getChangedTouches(event).forEach(listener.onTouchEnd)}
      onTouchCancel={(event) => getChangedTouches(event).forEach(listener.onTouchCancel)}
    >
      {children}
    </View>
  );
}

function measureView(view: View): Promise<Rectangle> {
  return new Promise((resolve) => {
    view.measure((_left, _top, width, height, x, y) => resolve({ x, y, width, height }));
  });
}

export const deviceTouchSurface: TouchSurface = { Surface, measureView };
