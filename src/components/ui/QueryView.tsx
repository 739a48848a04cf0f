import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryStatus {
  isError: boolean;
  refetch(): unknown;
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: QueryStatus }): ReactNode {
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="Couldn’t load this"
      message="Your data has not been changed."
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
