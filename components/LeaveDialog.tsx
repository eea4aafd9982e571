import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Dialog, type DialogProps } from './Dialog';

interface LeaveDialogProps extends Omit<DialogProps, 'isVisible' | 'onConfirm' | 'onClose'> {
  isEnabled?: boolean;
}

/** Asks before the header's button, Android's back button or the back swipe closes the route. */
export function LeaveDialog({ isEnabled = true, ...dialogProps }: LeaveDialogProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveRoute() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      {...dialogProps}
      isVisible={blockedAction !== undefined}
      onConfirm={leaveRoute}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
