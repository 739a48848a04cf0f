import type { ReactNode } from 'react';

import { NameSheet } from '@/components/NameSheet';
import { saveTemplate } from '@/database/templateRepository';
import type { Template } from '@/domain/race/types';
import { useTransaction } from '@/hooks/useTransaction';
import { useServices } from '@/services/services';

interface RenameTemplateSheetProps {
  template: Template;
  onClose(): void;
}

export function RenameTemplateSheet({ template, onClose }: RenameTemplateSheetProps): ReactNode {
  const runTransaction = useTransaction();
  const { clock } = useServices();

  function renameTemplate(name: string): Promise<void> {
    const updatedAt = new Date(clock.getEpochMs()).toISOString();
    return runTransaction((connection) =>
      saveTemplate(connection, { ...template, name, updatedAt }),
    );
  }

  return (
    <NameSheet
      title="Rename template"
      fieldLabel="Template name"
      initialName={template.name}
      action={{ label: 'Save', onSubmit: renameTemplate }}
      onClose={onClose}
    />
  );
}
