import type { ReactNode } from 'react';

import { FileImportScreen } from '@/components/FileImportScreen';
import { listAthletes } from '@/database/athleteRepository';
import { createImportPreview } from '@/domain/roster/importPreview';
import { assertRosterSize } from '@/domain/roster/rosterFile';
import { useRuntime } from '@/hooks/useRuntime';

import { RosterPreview } from './RosterPreview';

export function RosterImportScreen(): ReactNode {
  const { database } = useRuntime();
  return (
    <FileImportScreen
      title="Import roster"
      prompt="Choose a CSV file with a name column. Team and bib are optional."
      reader={{
        assertSize: assertRosterSize,
        parseBytes: async (bytes) =>
          createImportPreview(bytes, await database.runQuery(listAthletes)),
      }}
      renderPreview={(picked) => <RosterPreview {...picked} />}
    />
  );
}
