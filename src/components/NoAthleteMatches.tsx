import type { ReactNode } from 'react';

import { EmptyState } from './ui/EmptyState';

export function NoAthleteMatches(): ReactNode {
  return <EmptyState icon="search" title="No matches" message="Try another name, team or bib." />;
}
