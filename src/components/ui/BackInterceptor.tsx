import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

// Android's back button dispatches GO_BACK, and the swipe on iOS dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While mounted, calls `onBack` instead of going back. Other navigation still leaves the screen. */
export function BackInterceptor({ onBack }: { onBack: () => unknown }): null {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
  return null;
}
