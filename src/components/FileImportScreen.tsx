import type { ReactNode } from 'react';

import { useFileImport, type FileReader } from '@/hooks/useFileImport';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { StackHeader } from './ui/Header';
import { Screen, ScreenScroll } from './ui/Screen';
import { Spinner } from './ui/Spinner';

export interface PickedContent<Content> {
  fileName: string;
  content: Content;
  onPickAnother(): void;
}

interface FileImportScreenProps<Content> {
  title: string;
  /** Tells the user which file to choose. */
  prompt: string;
  reader: FileReader<Content>;
  renderPreview(picked: PickedContent<Content>): ReactNode;
}

/** Picks a file, and shows its preview or the reason that there is none. */
export function FileImportScreen<Content>({
  title,
  prompt,
  reader,
  renderPreview,
}: FileImportScreenProps<Content>): ReactNode {
  const { state, pickFile } = useFileImport(reader);
  return (
    <Screen>
      <StackHeader title={title} />
      {state.status === 'ready' ? (
        renderPreview({ fileName: state.fileName, content: state.content, onPickAnother: pickFile })
      ) : (
        <ScreenScroll bottomEdge="screen">
          {state.status === 'reading' && (
            <EmptyState icon="document-text" title="Opening file" message={prompt}>
              <Spinner />
            </EmptyState>
          )}
          {state.status === 'cancelled' && (
            <EmptyState icon="document-text" title="No file chosen" message={prompt}>
              <Button label="Choose file" onPress={pickFile} />
            </EmptyState>
          )}
          {state.status === 'refused' && (
            <EmptyState
              icon="alert-circle"
              tone="danger"
              title="Can’t import this file"
              message={state.message}
            >
              <Button label="Choose another file" onPress={pickFile} />
            </EmptyState>
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}
