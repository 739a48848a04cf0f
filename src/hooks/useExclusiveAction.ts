import { useRef, useState } from 'react';

export interface ExclusiveAction<Name> {
  /** The name of the action that is running, or null. */
  busyName: Name | null;
  /** Does nothing while an action is running. */
  runAction(name: Name, action: () => Promise<unknown>, onError: (error: unknown) => void): void;
}

/** Runs one asynchronous action at a time. */
export function useExclusiveAction<Name extends string>(): ExclusiveAction<Name> {
  const [busyName, setBusyName] = useState<Name | null>(null);
  // State alone would let through a second tap that arrives before the next render.
  const isBusyRef = useRef(false);

  function runAction(
    name: Name,
    action: () => Promise<unknown>,
    onError: (error: unknown) => void,
  ): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setBusyName(name);
    action()
      .catch(onError)
      .finally(() => {
        isBusyRef.current = false;
        setBusyName(null);
      });
  }

  return { busyName, runAction };
}
