import type { PointerEvent, ReactNode } from 'react';
import { View } from 'react-native';

import { deviceTouchSurface } from '@/services/device/touchSurface';
import type { SurfaceProps, TouchPoint, TouchSurface } from '@/services/touchSurface';

function convertEvent(event: PointerEvent): TouchPoint {
  return {
    identifier: event.pointerId,
    x: event.pageX,
    y: event.pageY,
    monotonicMs: event.timeStamp,
  };
}

/** A mouse fires no touch events, so this surface translates pointer events. */
function Surface({ listener, style, children }: SurfaceProps): ReactNode {
  return (
    <div
      style={{ display: 'flex', flex: 1, touchAction: 'none', userSelect: 'none' }}
      onPointerDown={(event) => listener.onTouchStart(convertEvent(event))}
      onPointerUp={(event) => listener.onTouchEnd(convertEvent(event))}
      onPointerCancel={(event) => listener.onTouchCancel(convertEvent(event))}
      onContextMenu={(event) => event.preventDefault()}
    >
      <View style={style}>{children}</View>
    </div>
  );
}

export const pointerTouchSurface: TouchSurface = { ...deviceTouchSurface, Surface };
