import type {ReactNode} from 'react';

import type {Action} from './action';
import {BottomSheet, type SheetProps} from './BottomSheet';
import {ListRow} from './ListRow';

export interface SheetAction extends Action {
  description?: string;
  destructive?: boolean;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
}

/** A menu: closes, then does the chosen thing. */
export function ActionSheet({actions, ...sheet}: ActionSheetProps): ReactNode {
  return (
    <BottomSheet flush {...sheet}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          subtitle={action.description}
          destructive={action.destructive}
          trailing={null}
          onPress={() => {
            sheet.onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
