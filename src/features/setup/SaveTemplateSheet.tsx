import type { ReactNode } from 'react';

import { NameSheet, type NameAction } from '@/components/NameSheet';
import { showToast } from '@/components/ui/Toast';
import { saveTemplate } from '@/database/templateRepository';
import { getDefaultEventName } from '@/domain/course/describeCourse';
import type { RaceSetup, Template } from '@/domain/race/types';
import { useTransaction } from '@/hooks/useTransaction';
import { useServices } from '@/services/services';

interface SaveTemplateSheetProps {
  setup: RaceSetup;
  /** The template that Setup was loaded from, which can be updated. */
  template: Template | null;
  onSaved(template: Template): void;
  onClose(): void;
}

export function SaveTemplateSheet({
  setup,
  template,
  onSaved,
  onClose,
}: SaveTemplateSheetProps): ReactNode {
  const { clock, createId } = useServices();
  const runTransaction = useTransaction();

  function createSaveAction(label: string, templateId?: string): NameAction {
    async function onSubmit(name: string): Promise<void> {
      const updatedAt = new Date(clock.getEpochMs()).toISOString();
      const savedTemplate = {
        ...setup,
        id: templateId ?? createId(),
        name,
        archived: false,
        updatedAt,
      };
      await runTransaction((connection) => saveTemplate(connection, savedTemplate));
      onSaved(savedTemplate);
      showToast({ tone: 'success', message: `Saved ${name} to the Race tab` });
    }
    return { label, onSubmit };
  }

  return (
    <NameSheet
      title="Name this template"
      fieldLabel="Template name"
      initialName={template?.name ?? (setup.eventName || getDefaultEventName(setup))}
      action={
        template
          ? createSaveAction('Update template', template.id)
          : createSaveAction('Save template')
      }
      secondaryAction={template ? createSaveAction('Save as new') : undefined}
      onClose={onClose}
    />
  );
}
