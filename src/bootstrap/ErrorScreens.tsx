import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { NewerDatabaseError } from '@/database/migrations';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <EmptyState icon="alert-circle" tone="danger" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

const NEWER_DATABASE_TEXT = {
  title: 'Update Bell Lap',
  message:
    'Your races were saved by a newer version of the app. They are untouched. Update to open them.',
};

const UNREADABLE_DATABASE_TEXT = {
  title: 'Couldn’t open your races',
  message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
};

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  const text = error instanceof NewerDatabaseError ? NEWER_DATABASE_TEXT : UNREADABLE_DATABASE_TEXT;
  return (
    <>
      <StatusBar style="light" />
      <ErrorScreen {...text} onRetry={onRetry} />
    </>
  );
}

/** Replaces the routes after a render error. The stores live above it, so a race keeps running. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Your races are safe, and a running clock keeps going."
      onRetry={retry}
    />
  );
}
