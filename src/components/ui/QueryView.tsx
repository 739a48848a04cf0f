import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

const SKELETON_OPACITIES = [1, 0.6, 0.3];

function LoadingState(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {SKELETON_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.skeletonRow, { opacity }]} />
      ))}
    </View>
  );
}

interface QueryStatus {
  isError: boolean;
  refetch(): unknown;
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: QueryStatus }): ReactNode {
  if (!query.isError) return <LoadingState />;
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

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: SPACING.sm, padding: SPACING.lg },
  skeletonRow: { height: 74, borderRadius: RADIUS.card, backgroundColor: colors.cardFill },
}));
