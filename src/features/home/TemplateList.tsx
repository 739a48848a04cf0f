import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getTemplateRowProps } from '@/components/templateRowProps';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MenuAction } from '@/components/ui/Menu';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { useItemActions } from '@/components/useItemActions';
import { refreshEntries } from '@/domain/race/runnerEntries';
import type { Template } from '@/domain/race/types';
import { useAthletes, useTemplates } from '@/hooks/queries';

import { RenameTemplateSheet } from './RenameTemplateSheet';

export function TemplateList(): ReactNode {
  const query = useTemplates();
  const athletes = useAthletes().data;
  const { getItemActions, deleteDialog } = useItemActions();
  const [menuTemplate, setMenuTemplate] = useState<Template | null>(null);
  const [renamedTemplate, setRenamedTemplate] = useState<Template | null>(null);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const templates = query.data.filter((template) => !template.archived);
  if (templates.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="albums"
          title="No templates yet."
          message="Set up a race and tap Save as template. Next time, it starts in two taps."
        />
      </Card>
    );
  }

  function getTemplateActions({ id, name }: Template): MenuAction[] {
    return getItemActions({ kind: 'template', id, name });
  }

  return (
    <>
      {templates.map((template) => (
        <SwipeRow
          key={template.id}
          {...getTemplateRowProps(
            athletes
              ? { ...template, runners: refreshEntries(template.runners, athletes) }
              : template,
          )}
          trailing={null}
          accessory={
            <IconButton
              icon="ellipsis-horizontal"
              label={`Options for ${template.name}`}
              color="textMuted"
              onPress={() => setMenuTemplate(template)}
            />
          }
          actions={getTemplateActions(template)}
          onPress={() =>
            router.navigate({ pathname: '/setup', params: { templateId: template.id } })
          }
        />
      ))}
      {menuTemplate && (
        <MenuSheet
          title={menuTemplate.name}
          actions={[
            { label: 'Rename', icon: 'create', onPress: () => setRenamedTemplate(menuTemplate) },
            ...getTemplateActions(menuTemplate),
          ]}
          onClose={() => setMenuTemplate(null)}
        />
      )}
      {renamedTemplate && (
        <RenameTemplateSheet template={renamedTemplate} onClose={() => setRenamedTemplate(null)} />
      )}
      {deleteDialog}
    </>
  );
}
