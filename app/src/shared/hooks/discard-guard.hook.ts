import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

/** Holds back a screen that would close on typed text, while `DiscardSheet` asks. */
export function useDiscardGuard(active: boolean) {
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeldExit(data.action));
  return {
    open: heldExit !== undefined,
    onConfirm: () => heldExit && navigation.dispatch(heldExit),
    onClose: () => setHeldExit(undefined),
  };
}

export type DiscardGuard = ReturnType<typeof useDiscardGuard>;
