import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useApplication } from '../../application/application-provider';

type Action = () => unknown;

/**
 * Returns a function that runs an action at once for a signed-in user. For any other it opens the
 * sign-in, and runs the action on the return unless the user cancelled.
 */
export function useRequireSignIn(): (action: Action) => void {
  const router = useRouter();
  const { store } = useApplication().community.account;
  const pendingActionRef = useRef<Action | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (store.getState().profile) action?.();
    }, [store]),
  );

  return (action) => {
    if (store.getState().profile) {
      action();
    } else {
      pendingActionRef.current = action;
      router.push('/sign-in');
    }
  };
}
