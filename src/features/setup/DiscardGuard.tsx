import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRuntime } from '@/hooks/useRuntime';

/** Asks for confirmation before a navigation, by button or gesture, discards the input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const navigation = useNavigation();
  const { raceStore } = useRuntime();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    // After Start, the ready race holds the input.
    if (raceStore.getState().race?.state === 'ready') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (blockedAction === null) return null;
  return (
    <ConfirmDialog
      title="Discard this setup?"
      message="The event and runners that you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
