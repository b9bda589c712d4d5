import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {LabeledAction} from '../Banner';
import type {IconComponent} from '../Icon';
import {ListRow} from '../ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface SheetAction extends LabeledAction {
  icon: IconComponent;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'subtitle' | 'onClose'> {
  /** Falsy entries are skipped, so an action can be written as `condition && {...}`. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu of actions. It closes itself before it runs the chosen one. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                tone={action.destructive ? 'danger' : 'info'}
                disabled={action.disabled}
                trailing={null}
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
