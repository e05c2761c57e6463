import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectSessionExpired } from '../../core/session.slice';
import { useAppSelector } from '../../core/store.hook';

export function useSignInAgain() {
  const navigation = useNavigation();
  return useCallback(() => navigation.navigate('SignInAgain'), [navigation]);
}

/** What `SessionNotice` draws. Undefined while the session holds. */
export function useLapsedSession() {
  const onSignIn = useSignInAgain();
  return useAppSelector(selectSessionExpired) ? { onSignIn } : undefined;
}
