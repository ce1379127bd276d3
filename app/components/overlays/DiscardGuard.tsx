import { useState } from 'react';
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { DiscardDialog } from './DiscardDialog';

/** Asks before the clerk backs out of a screen with unsaved changes. */
export function DiscardGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(when, ({ data: { action } }) => {
    // A screen that has saved leaves by resetting the stack: see useFinish.
    if (action.type === 'RESET') navigation.dispatch(action);
    else setPendingAction(action);
  });

  if (!pendingAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(pendingAction)}
      onKeepEditing={() => setPendingAction(undefined)}
    />
  );
}
