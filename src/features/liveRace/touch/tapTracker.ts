import type { Point } from '@/domain/geometry';
import type { TouchListener, TouchPoint } from '@/services/touchSurface';

export const HOLD_MS = 700;

/** A button acts at touch-down, however long it is held. */
export interface ButtonTarget {
  kind: 'button';
  onPress(monotonicMs: number): void;
  onPressedChange(isPressed: boolean): void;
}

/** A card tells a tap from a hold. Both receive the touch-down time. */
export interface CardTarget {
  kind: 'card';
  cardId: string;
  onTap(monotonicMs: number): void;
  /** Returns a function that takes the hold's effect back. */
  onHold(monotonicMs: number): () => void;
  onPressedChange(isPressed: boolean): void;
}

export type TouchTarget = ButtonTarget | CardTarget;

interface ActiveTouch {
  target: TouchTarget;
  startMs: number;
  /** Absent when this touch cannot become a hold. */
  holdTimer?: ReturnType<typeof setTimeout>;
  revertHold?: () => void;
}

export interface TapTracker extends TouchListener {
  cancelAllTouches(): void;
}

/**
 * Decides by hardware times. When JavaScript is busy, the hold timer can fire although the finger
 * has already lifted, or not fire before a long touch's late events arrive together.
 */
function completeCardTouch(
  target: CardTarget,
  { startMs, holdTimer, revertHold }: ActiveTouch,
  endMs: number,
): void {
  if (endMs - startMs < HOLD_MS) {
    revertHold?.();
    target.onTap(startMs);
  } else if (holdTimer !== undefined && !revertHold) {
    target.onHold(startMs);
  }
}

/** Follows each finger on its own, on the target that it first touched. */
export function createTapTracker(findTarget: (point: Point) => TouchTarget | null): TapTracker {
  const activeTouches = new Map<TouchPoint['identifier'], ActiveTouch>();

  function releaseTouch(identifier: TouchPoint['identifier']): ActiveTouch | undefined {
    const touch = activeTouches.get(identifier);
    activeTouches.delete(identifier);
    clearTimeout(touch?.holdTimer);
    touch?.target.onPressedChange(false);
    return touch;
  }

  function countTouches(cardId: string): number {
    return [...activeTouches.values()].filter(
      ({ target }) => target.kind === 'card' && target.cardId === cardId,
    ).length;
  }

  function onTouchStart({ identifier, monotonicMs, x, y }: TouchPoint): void {
    // iOS repeats simultaneous touches once for each view that they hit.
    if (activeTouches.get(identifier)?.startMs === monotonicMs) return;
    releaseTouch(identifier);

    const target = findTarget({ x, y });
    if (target === null) return;
    const touch: ActiveTouch = { target, startMs: monotonicMs };
    activeTouches.set(identifier, touch);
    target.onPressedChange(true);

    if (target.kind === 'button') {
      target.onPress(monotonicMs);
    } else if (countTouches(target.cardId) === 1) {
      // Only the first finger on a card can hold, so that a grip removes no more than one tap.
      touch.holdTimer = setTimeout(() => {
        target.onPressedChange(false);
        touch.revertHold = target.onHold(monotonicMs);
      }, HOLD_MS);
    }
  }

  function onTouchEnd({ identifier, monotonicMs }: TouchPoint): void {
    const touch = releaseTouch(identifier);
    if (touch?.target.kind === 'card') completeCardTouch(touch.target, touch, monotonicMs);
  }

  return {
    onTouchStart,
    onTouchEnd,
    onTouchCancel: ({ identifier }) => releaseTouch(identifier),
    cancelAllTouches: () => [...activeTouches.keys()].forEach(releaseTouch),
  };
}
