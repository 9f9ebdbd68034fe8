import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a back button or gesture discards what the user typed on this screen. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
