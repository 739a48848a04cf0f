import type { ReactNode } from 'react';

import { RowGroup } from './Card';
import { Icon, type IconName } from './Icon';
import { PressableRow } from './ListRow';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

/** A group of actions. A `false` entry is an action that does not apply. */
export function Menu({ actions }: { actions: (MenuAction | false)[] }): ReactNode {
  if (actions.every((action) => action === false)) return null;
  return (
    <RowGroup>
      {actions
        .filter((action) => action !== false)
        .map(({ label, description, icon, isDestructive, onPress }) => (
          <PressableRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'textPrimary'}
            subtitle={description}
            leading={<Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />}
            trailing={null}
            onPress={onPress}
          />
        ))}
    </RowGroup>
  );
}
