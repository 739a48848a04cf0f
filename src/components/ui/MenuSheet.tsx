import type { ReactNode } from 'react';

import { Menu, type MenuAction } from './Menu';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  actions: (MenuAction | false)[];
  onClose(): void;
}

/** A sheet of actions that closes before it runs the chosen one. */
export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactNode {
  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Menu
        actions={actions.map((action) => action && { ...action, onPress: () => runAction(action) })}
      />
    </Sheet>
  );
}
