import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** Asks before Back, by button or gesture, loses what the user entered. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    // Start replaces this screen with Live Race, which needs no question.
    if (action.type === 'REPLACE') navigation.dispatch(action);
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
