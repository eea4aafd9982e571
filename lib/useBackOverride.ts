import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Android's back button and iOS's back swipe call `onBack` instead of closing the route. */
export function useBackOverride(onBack: () => void, { isSwipeEnabled = true } = {}): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: isSwipeEnabled });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isSwipeEnabled, navigation]);
}
