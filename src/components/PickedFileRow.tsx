import type { ReactNode } from 'react';

import { IconTile } from './ui/IconTile';
import { CardRow } from './ui/ListRow';
import { Text } from './ui/Text';

interface PickedFileRowProps {
  fileName: string;
  summary: string;
  onPickAnother(): void;
}

export function PickedFileRow({ fileName, summary, onPickAnother }: PickedFileRowProps): ReactNode {
  return (
    <CardRow
      label={`Change file, ${fileName}`}
      title={fileName}
      subtitle={summary}
      leading={<IconTile icon="document-text" />}
      trailing={
        <Text variant="strong" color="accentText">
          Change
        </Text>
      }
      onPress={onPickAnother}
    />
  );
}
