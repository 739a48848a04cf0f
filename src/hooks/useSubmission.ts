import { useState } from 'react';

import { getUserMessage } from '@/domain/InputError';

import { useExclusiveAction } from './useExclusiveAction';
import { WRITE_ERROR_MESSAGE } from './useTransaction';

export interface Submission {
  isBusy: boolean;
  /** Why the last submission failed. A form shows it in place, because a modal hides toasts. */
  errorMessage: string | null;
  submitAction(action: () => Promise<unknown> | void): void;
  clearError(): void;
}

/** Runs a form's action, and calls `onSuccess` unless it throws. */
export function useSubmission(onSuccess?: () => void): Submission {
  const { busyName, runAction } = useExclusiveAction<'submit'>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitAction(action: () => Promise<unknown> | void): void {
    setErrorMessage(null);
    runAction(
      'submit',
      async () => {
        await action();
        onSuccess?.();
      },
      (error) => setErrorMessage(getUserMessage(error, WRITE_ERROR_MESSAGE)),
    );
  }

  return {
    isBusy: busyName !== null,
    errorMessage,
    submitAction,
    clearError: () => setErrorMessage(null),
  };
}
